export const WEIGHT_UNITS = ["g", "kg", "oz", "lb"] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const OUNCES_PER_POUND = 16;

export const GRAMS_PER_UNIT: Record<WeightUnit, number> = {
  g: 1,
  kg: 1000,
  oz: 28.3495,
  lb: 28.3495 * OUNCES_PER_POUND,
};

const UNIT_SPELLINGS: Record<WeightUnit, readonly string[]> = {
  g: ["g", "gr", "gm", "gms", "gram", "grams", "gramm", "gramme", "grammes"],
  kg: [
    "kg",
    "kgs",
    "kilo",
    "kilos",
    "kilogram",
    "kilograms",
    "kilogramm",
    "kilogramme",
    "kilogrammes",
  ],
  oz: ["oz", "ozs", "ounce", "ounces"],
  lb: ["lb", "lbs", "pound", "pounds"],
};

const UNITS_BY_SPELLING = new Map(
  WEIGHT_UNITS.flatMap((unit) => UNIT_SPELLINGS[unit].map((spelling) => [spelling, unit] as const)),
);

/** Returns the unit that `text` names, ignoring case, padding and a final period, or null. */
export function parseWeightUnit(text: string): WeightUnit | null {
  const spelling = text.trim().toLowerCase().replace(/\.$/, "");
  return UNITS_BY_SPELLING.get(spelling) ?? null;
}
