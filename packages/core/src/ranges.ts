/** An inclusive numeric range. */
export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

/** Valid values of record fields, in storage units. Forms, API schemas and SQL checks read these. */
export const RANGES = {
  weightGrams: { min: 0, max: 50_000 },
  priceCents: { min: 0, max: 10_000_000 },
  qty: { min: 1, max: 99 },
  tripDays: { min: 1, max: 366 },
  distanceKm: { min: 0, max: 10_000 },
  elevationGainM: { min: 0, max: 300_000 },
  temperatureC: { min: -60, max: 60 },
  heightCm: { min: 100, max: 230 },
  weightKg: { min: 30, max: 250 },
  age: { min: 10, max: 100 },
} as const satisfies Record<string, NumberRange>;

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}
