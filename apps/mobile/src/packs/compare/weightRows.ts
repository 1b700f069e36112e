import {
  CATEGORIES,
  calculateCategoryWeights,
  formatWeight,
  type UnitSystem,
} from "@tareline/core";
import { i18n } from "@/i18n";
import { hasLines, type RankedPack } from "./packRanking";

export interface WeightRow {
  label: string;
  /** Formatted weights by pack index. The empty packs, which rank last, have none. */
  weights: string[];
  /** The lowest of `weights`, or null if they are all equal. */
  minWeight: string | null;
}

const TOTAL_NAMES = ["total", "base", "worn"] as const;

/** Returns the rows of total, base and worn weight, then one for each category in use. */
export function buildWeightRows(
  rankedPacks: readonly RankedPack[],
  unitSystem: UnitSystem,
): WeightRow[] {
  const packs = rankedPacks.filter(hasLines);

  function buildRow(label: string, gramsByPack: number[]): WeightRow {
    const weights = gramsByPack.map((grams) => formatWeight(grams, unitSystem));
    const hasDifference = new Set(weights).size > 1;
    const minWeight = hasDifference ? formatWeight(Math.min(...gramsByPack), unitSystem) : null;
    return { label, weights, minWeight };
  }

  const totalRows = TOTAL_NAMES.map((name) =>
    buildRow(
      i18n.t(`packs.weights.${name}`),
      packs.map(({ totals }) => totals[`${name}Grams`]),
    ),
  );
  const categoryWeightsByPack = packs.map(({ lines }) => calculateCategoryWeights(lines));
  const categoryRows = CATEGORIES.flatMap((category) => {
    const matches = categoryWeightsByPack.map((weights) =>
      weights.find((weight) => weight.category === category),
    );
    if (!matches.some(Boolean)) return [];
    return buildRow(
      i18n.t(`common.categories.${category}`),
      matches.map((weight) => weight?.grams ?? 0),
    );
  });
  return [...totalRows, ...categoryRows];
}
