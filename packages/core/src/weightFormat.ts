import type { UnitSystem } from "./enums";
import { formatNumber, roundTo } from "./numbers";
import { GRAMS_PER_UNIT, OUNCES_PER_POUND, type WeightUnit } from "./weightUnits";

export interface WeightParts {
  amount: string;
  unit: WeightUnit;
}

/** Below this weight a tenth of a gram is significant, and is displayed. */
const FRACTIONAL_GRAMS_LIMIT = 10;

/**
 * Returns the display amount and unit of the non-negative weight `grams`.
 * Rounding precedes the choice of unit, so 999.6 g is "1.00 kg" and never "1,000 g".
 */
export function getWeightParts(grams: number, unitSystem: UnitSystem): WeightParts {
  return unitSystem === "metric" ? getMetricParts(grams) : getImperialParts(grams);
}

export function formatWeight(grams: number, unitSystem: UnitSystem): string {
  const { amount, unit } = getWeightParts(grams, unitSystem);
  return `${amount} ${unit}`;
}

/** Returns "2,300 g" or "5 lb 1.1 oz", or null where `formatWeight` is already that precise. */
export function formatExactWeight(grams: number, unitSystem: UnitSystem): string | null {
  const { unit } = getWeightParts(grams, unitSystem);
  if (unit === "kg") return `${formatNumber(grams)} g`;
  if (unit !== "lb") return null;
  const ounces = roundTo(grams / GRAMS_PER_UNIT.oz, 1);
  const pounds = Math.floor(ounces / OUNCES_PER_POUND);
  return `${formatNumber(pounds)} lb ${formatNumber(ounces % OUNCES_PER_POUND, 1)} oz`;
}

function getMetricParts(grams: number): WeightParts {
  const roundedGrams = roundTo(grams, grams < FRACTIONAL_GRAMS_LIMIT ? 1 : 0);
  if (roundedGrams >= GRAMS_PER_UNIT.kg) {
    return { amount: formatNumber(grams / GRAMS_PER_UNIT.kg, 2), unit: "kg" };
  }
  if (roundedGrams === 0 && grams > 0) return { amount: "<0.1", unit: "g" };
  return { amount: String(roundedGrams), unit: "g" };
}

function getImperialParts(grams: number): WeightParts {
  const ounces = roundTo(grams / GRAMS_PER_UNIT.oz, 1);
  if (ounces >= OUNCES_PER_POUND) {
    return { amount: formatNumber(grams / GRAMS_PER_UNIT.lb, 2), unit: "lb" };
  }
  if (ounces === 0 && grams > 0) return { amount: "<0.1", unit: "oz" };
  return { amount: formatNumber(ounces, 1), unit: "oz" };
}
