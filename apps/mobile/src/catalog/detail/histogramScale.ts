import type { WeightBin } from "@/api/schema.generated";

export function findBinIndex(bins: readonly WeightBin[], grams: number): number {
  const index = bins.findIndex((bin) => grams < bin.maxGrams);
  return index === -1 ? bins.length - 1 : index;
}

/**
 * Returns the horizontal position of `grams`, from 0 to 1. Bars have equal widths but their bins
 * have unequal ranges, so the position is interpolated within the bin that contains `grams`.
 */
export function getChartPosition(bins: readonly WeightBin[], grams: number): number {
  const index = findBinIndex(bins, grams);
  const bin = bins[index];
  if (!bin) throw new Error("bins must not be empty");
  const rangeGrams = bin.maxGrams - bin.minGrams;
  const binFraction = rangeGrams === 0 ? 0.5 : (grams - bin.minGrams) / rangeGrams;
  return (index + binFraction) / bins.length;
}
