import { type Category, formatNumber, MIN_TYPE_PRODUCT_COUNT } from "@tareline/core";
import type { CategoryStat, WeightStat } from "@/api/schema.generated";
import type { ColorName } from "@/theme/tokens";

/** Returns the statistics of `category`, or those of `productType` if it has enough products. */
export function findWeightStat(
  stats: CategoryStat[] | undefined,
  category: Category,
  productType: string | null = null,
): WeightStat | null {
  const categoryStat = stats?.find((stat) => stat.category === category);
  if (productType === null) return categoryStat ?? null;
  const typeStat = categoryStat?.productTypes.find((stat) => stat.productType === productType);
  return typeStat && typeStat.count >= MIN_TYPE_PRODUCT_COUNT ? typeStat : null;
}

interface MedianComparison {
  direction: "lighter" | "heavier" | "equal";
  color: ColorName;
  differenceGrams: number;
  percentText: string;
}

export function compareWithMedian(weightGrams: number, medianGrams: number): MedianComparison {
  const differenceGrams = Math.abs(weightGrams - medianGrams);
  if (differenceGrams === 0) {
    return { direction: "equal", color: "textSecondary", differenceGrams, percentText: "0%" };
  }
  const percent = (differenceGrams / medianGrams) * 100;
  const percentText = percent < 1 ? "<1%" : `${formatNumber(percent)}%`;
  return weightGrams < medianGrams
    ? { direction: "lighter", color: "accent", differenceGrams, percentText }
    : { direction: "heavier", color: "warning", differenceGrams, percentText };
}
