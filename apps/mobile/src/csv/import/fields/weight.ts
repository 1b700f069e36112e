import {
  convertToGrams,
  GRAMS_PER_UNIT,
  MINOR_UNITS,
  parseWeightUnit,
  RANGES,
  type WeightUnit,
} from "@tareline/core";
import { getCell, splitWeightCell } from "../cells";
import { parseDecimal } from "../numbers";
import type { Adjustment, SkipReason } from "../reasons";
import type { Column, RowContext, TableRow } from "../types";

/** Covers rough conversions, such as 28 g to the ounce. */
const RELATIVE_TOLERANCE = 0.02;

interface Reading {
  column: Column;
  text: string;
  grams: number;
  /** The smallest unit in `text`. */
  unit: WeightUnit;
}

function readCell(row: TableRow, column: Column, context: RowContext): Reading | SkipReason {
  const text = row.cells[column.index] ?? "";
  const terms = splitWeightCell(text);
  if (terms === null) return { code: "unreadableWeight", text };

  // The unit column describes the main weight column, not conversions such as "Total (g)".
  const { weight: weightColumns = [column], unit: unitColumns } = context.columnsByField;
  const isMainColumn = column.unit === null || weightColumns.every((other) => other === column);
  const unitText = isMainColumn ? getCell(row, unitColumns) : "";
  const rowUnit = unitText ? parseWeightUnit(unitText) : (column.unit ?? context.defaultUnit);

  const reading: Reading = { column, text, grams: 0, unit: "g" };
  for (const term of terms) {
    const amount = parseDecimal(term.amountText, context.decimalMark);
    if (amount === null) return { code: "unreadableWeight", text };
    if (amount < 0) return { code: "negativeWeight", text };
    if (amount === 0) continue;
    const unit = term.unit ?? rowUnit;
    if (unit === null) {
      return unitText ? { code: "unknownUnit", text: unitText } : { code: "unitlessWeight", text };
    }
    reading.grams += convertToGrams(amount, unit);
    reading.unit = unit;
  }
  return reading;
}

/** Returns the readings of the filled cells in `columns`, and why the other filled cells failed. */
function readCells(
  row: TableRow,
  columns: readonly Column[],
  context: RowContext,
): { readings: Reading[]; failure: SkipReason | null } {
  const readings: Reading[] = [];
  let failure: SkipReason | null = null;
  for (const column of columns) {
    if (!row.cells[column.index]) continue;
    const result = readCell(row, column, context);
    if ("code" in result) failure ??= result;
    else readings.push(result);
  }
  return { readings, failure };
}

/** Adds whole pounds to leftover ounces, or kilograms to grams. Other pairs state one weight twice. */
function mergeCompoundWeight(readings: Reading[]): Reading[] {
  for (const major of readings) {
    const unit = MINOR_UNITS[major.unit];
    const minor = readings.find((reading) => reading.column.unit === unit);
    if (!unit || !minor || major.column.unit !== major.unit) continue;
    if (/[.,]\d/.test(major.text) || minor.grams >= GRAMS_PER_UNIT[major.unit]) continue;
    const text = `${major.text} ${major.unit} ${minor.text} ${unit}`;
    const otherReadings = readings.filter((reading) => reading !== major && reading !== minor);
    return [{ ...minor, text, unit, grams: major.grams + minor.grams }, ...otherReadings];
  }
  return readings;
}

/** Orders by precision. Zeros come last, since a formula gives 0 for an empty cell. */
function compareReadings(left: Reading, right: Reading): number {
  return (
    Number(left.grams === 0) - Number(right.grams === 0) ||
    GRAMS_PER_UNIT[left.unit] - GRAMS_PER_UNIT[right.unit]
  );
}

/** Returns the most that rounding to the digits of `reading` can have changed it. */
function getRoundingGrams(reading: Reading): number {
  const decimalCount = /[.,](\d+)/.exec(reading.text)?.[1]?.length ?? 0;
  return GRAMS_PER_UNIT[reading.unit] / 10 ** decimalCount / 2;
}

function isMismatch(other: Reading, reading: Reading, unitCount: number): boolean {
  const expectedGrams = reading.grams * unitCount;
  const toleranceGrams =
    getRoundingGrams(other) +
    getRoundingGrams(reading) * unitCount +
    expectedGrams * RELATIVE_TOLERANCE;
  return other.grams > 0 && Math.abs(other.grams - expectedGrams) > toleranceGrams;
}

/** Returns the grams of one of the `unitCount` units in `row`, or why the row is skipped. */
export function readUnitGrams(
  row: TableRow,
  context: RowContext,
  unitCount: number,
  adjustments: Adjustment[],
): number | SkipReason {
  const { weight: weightColumns, lineWeight: lineColumns = [] } = context.columnsByField;
  const { readings, failure } = readCells(row, weightColumns ?? lineColumns, context);
  const [reading, ...otherReadings] = mergeCompoundWeight(readings).sort(compareReadings);
  if (!reading) return failure ?? { code: "emptyWeight" };
  // Pounds or ounces can be one part of the weight, with the other part in the unreadable cell.
  if (failure && (reading.grams === 0 || reading.unit !== "g")) return failure;

  const lineReadings = weightColumns ? readCells(row, lineColumns, context).readings : [];
  const mismatch =
    otherReadings.find((other) => isMismatch(other, reading, 1)) ??
    lineReadings.find((other) => isMismatch(other, reading, unitCount));
  if (mismatch) {
    adjustments.push({
      code: "weightMismatch",
      text: mismatch.text,
      header: mismatch.column.header,
    });
  }

  const divisor = weightColumns || unitCount === 0 ? 1 : unitCount;
  if (divisor !== 1) adjustments.push({ code: "lineWeightDivided", text: reading.text });
  const grams = reading.grams / divisor;
  return grams > RANGES.weightGrams.max ? { code: "weightTooLarge", text: reading.text } : grams;
}
