import { parseNumber, roundTo } from "./numbers";
import { GRAMS_PER_UNIT, parseWeightUnit, type WeightUnit } from "./weightUnits";

/** Stored weights keep milligram precision, which preserves any amount typed in ounces. */
const GRAMS_DECIMAL_COUNT = 3;

/** Converts `amount` of `unit` to grams, at storage precision. */
export function convertToGrams(amount: number, unit: WeightUnit): number {
  return roundTo(amount * GRAMS_PER_UNIT[unit], GRAMS_DECIMAL_COUNT);
}

export interface WeightTerm {
  amountText: string;
  /** Null where the text names no unit. */
  unit: WeightUnit | null;
}

/** The unit that may follow each major unit in a compound weight such as "1 lb 4 oz". */
export const MINOR_UNITS: Partial<Record<WeightUnit, WeightUnit>> = { lb: "oz", kg: "g" };

/**
 * Splits "450", "1.2 kg" or "1 lb 4 oz" into terms, leaving the amounts unparsed.
 * Returns null for any other structure or an unknown unit.
 */
export function splitWeightTerms(text: string): WeightTerm[] | null {
  const [amountText, unitText, minorAmountText, minorUnitText, ...remainder] = text
    .split(/([a-z]+\.?)/i)
    .map((token) => token.trim())
    .filter((token) => token !== "");
  if (amountText === undefined || remainder.length > 0) return null;
  if (unitText === undefined) return [{ amountText, unit: null }];

  const unit = parseWeightUnit(unitText);
  if (unit === null) return null;
  if (minorAmountText === undefined) return [{ amountText, unit }];

  const minorUnit = parseWeightUnit(minorUnitText ?? "");
  if (minorUnit !== MINOR_UNITS[unit]) return null;
  return [
    { amountText, unit },
    { amountText: minorAmountText.replace(/^,\s*/, ""), unit: minorUnit },
  ];
}

/** Parses a weight typed into a form and returns grams, or null. A bare number is in `defaultUnit`. */
export function parseWeight(text: string, defaultUnit: WeightUnit): number | null {
  const terms = splitWeightTerms(text);
  if (terms === null) return null;

  let grams = 0;
  for (const term of terms) {
    const unit = term.unit ?? defaultUnit;
    // Gear weighs thousands of grams but not thousands of any larger unit: "1,250 kg" is 1.25 kg.
    const amount = parseNumber(unit === "g" ? term.amountText : term.amountText.replace(",", "."));
    if (amount === null || amount < 0) return null;
    grams += amount * GRAMS_PER_UNIT[unit];
  }
  return convertToGrams(grams, "g");
}
