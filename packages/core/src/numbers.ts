/** Compensates for binary representation error, by which 1.005 × 100 is 100.49999999999999. */
const ROUNDING_EPSILON = 1e-9;

/** Rounds `value` to `decimalCount` decimals, with halves rounded up. Never returns -0. */
export function roundTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor + ROUNDING_EPSILON) / factor + 0;
}

// Constructing an `Intl.NumberFormat` costs far more than using one, so instances are cached.
const numberFormats = new Map<number, Intl.NumberFormat>();

/** Formats `value` with thousands separators and exactly `decimalCount` decimals. */
export function formatNumber(value: number, decimalCount = 0): string {
  let numberFormat = numberFormats.get(decimalCount);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat("en-US", { minimumFractionDigits: decimalCount });
    numberFormats.set(decimalCount, numberFormat);
  }
  return numberFormat.format(roundTo(value, decimalCount)).replace("-", "−");
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

const GROUPED_NUMBER_PATTERN = /^-?[1-9]\d{0,2}([,\s]\d{3})+(\.\d+)?$/;
const PLAIN_NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a number typed into a form, or returns null. A point or a comma is the decimal mark,
 * except in the form that `formatNumber` prints: "1,200" is 1200.
 */
export function parseNumber(text: string): number | null {
  const numberText = text.trim().replace("−", "-");
  if (GROUPED_NUMBER_PATTERN.test(numberText)) return Number(numberText.replace(/[,\s]/g, ""));
  if (PLAIN_NUMBER_PATTERN.test(numberText)) return Number(numberText.replace(",", "."));
  return null;
}
