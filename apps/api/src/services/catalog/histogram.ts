import { roundTo } from "@tareline/core";
import type { WeightBin } from "../../schemas/catalog";

const MAX_BIN_COUNT = 14;

/** The scale ends at this quantile, so that outliers join the last bin and leave no empty bins. */
const SCALE_END_QUANTILE = 0.98;

/**
 * Returns the histogram of `sortedWeights` (grams, ascending), with bins of equal width on a
 * square-root scale. Categories are right-skewed: a linear scale puts most products in the first
 * two bins, and a logarithmic one leaves empty bins between stakes and tents.
 */
export function buildWeightHistogram(sortedWeights: readonly number[]): WeightBin[] {
  const lowestGrams = sortedWeights.at(0);
  const highestGrams = sortedWeights.at(-1);
  if (lowestGrams === undefined || highestGrams === undefined) return [];

  const binCount = Math.min(MAX_BIN_COUNT, Math.ceil(1.5 * Math.sqrt(sortedWeights.length)));
  const scaleEndGrams =
    sortedWeights[Math.floor(sortedWeights.length * SCALE_END_QUANTILE)] ?? highestGrams;
  const rootStep = (Math.sqrt(scaleEndGrams) - Math.sqrt(lowestGrams)) / binCount;
  const innerEdges = Array.from({ length: binCount - 1 }, (_, index) =>
    roundTo((Math.sqrt(lowestGrams) + rootStep * (index + 1)) ** 2, 0),
  ).filter((edge) => edge > lowestGrams && edge < highestGrams);
  const lowerEdges = [lowestGrams, ...new Set(innerEdges)];

  return lowerEdges.map((minGrams, index) => {
    const nextEdge = lowerEdges[index + 1] ?? Number.POSITIVE_INFINITY;
    return {
      minGrams,
      maxGrams: Math.min(nextEdge, highestGrams),
      count: sortedWeights.filter((grams) => grams >= minGrams && grams < nextEdge).length,
    };
  });
}
