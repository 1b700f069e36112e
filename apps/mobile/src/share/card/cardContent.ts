import {
  CATEGORY_COLORS,
  calculateCategoryWeights,
  calculatePackTotals,
  formatMeasurement,
  formatWeight,
  getWeightParts,
  type UnitSystem,
  type WeightLine,
  type WeightParts,
} from "@tareline/core";
import type { Trip } from "@/api/schema.generated";
import { i18n } from "@/i18n";
import { joinDetails } from "@/lib/joinDetails";
import { formatTripDuration } from "@/trips/tripDates";

export interface CardBar {
  label: string;
  weight: string;
  color: string;
  /** Length relative to the longest bar, from 0 to 1. */
  fraction: number;
}

/** Everything that the card shows. It receives no record, so it cannot expose a private field. */
export interface CardContent {
  eyebrow: string;
  title: string;
  baseWeight: WeightParts;
  totalWeight: string;
  wornWeight: string;
  bars: CardBar[];
}

export function buildCardContent(
  trip: Trip,
  lines: readonly WeightLine[],
  unitSystem: UnitSystem,
): CardContent {
  const totals = calculatePackTotals(lines);
  const categoryWeights = calculateCategoryWeights(lines);
  const maxGrams = categoryWeights[0]?.grams || 1;
  return {
    // The duration stands in for the dates, which would tell the public when the user is away.
    eyebrow: joinDetails(
      formatTripDuration(trip),
      trip.distanceKm !== null && formatMeasurement("distance", trip.distanceKm, unitSystem),
    ),
    title: trip.name,
    baseWeight: getWeightParts(totals.baseGrams, unitSystem),
    totalWeight: formatWeight(totals.totalGrams, unitSystem),
    wornWeight: formatWeight(totals.wornGrams, unitSystem),
    bars: categoryWeights.map(({ category, grams }) => ({
      label: i18n.t(`common.categories.${category}`),
      weight: formatWeight(grams, unitSystem),
      color: CATEGORY_COLORS[category],
      fraction: grams / maxGrams,
    })),
  };
}
