import { convertToGrams, isInRange, RANGES } from "@tareline/core";
import { getCell } from "../cells";
import { parseDecimal } from "../numbers";
import type { Adjustment, SkipReason } from "../reasons";
import type { ImportItem, RowContext, TableRow } from "../types";
import { readUnitGrams } from "./weight";

const COUNT_AFFIX_PATTERN = /^[x×]|(?:[x×]|pcs?\.?|ea\.?)$/i;

function readUnitCount(text: string, context: RowContext, adjustments: Adjustment[]): number {
  if (text === "") return 1;
  const unitCount = parseDecimal(text.replace(COUNT_AFFIX_PATTERN, "").trim(), context.decimalMark);
  if (unitCount !== null && unitCount >= 0) return unitCount;
  adjustments.push({ code: "unreadableQty", text });
  return 1;
}

/** Reads the quantity and weight of `row`. A quantity that no line can hold becomes one item. */
export function readQuantityAndWeight(
  row: TableRow,
  context: RowContext,
  adjustments: Adjustment[],
): Pick<ImportItem, "qty" | "weightGrams"> | SkipReason {
  const text = getCell(row, context.columnsByField.qty);
  const unitCount = readUnitCount(text, context, adjustments);
  const unitGrams = readUnitGrams(row, context, unitCount, adjustments);
  if (typeof unitGrams !== "number") return unitGrams;

  const weightGrams = convertToGrams(unitGrams, "g");
  if (Number.isInteger(unitCount) && unitCount <= RANGES.qty.max) {
    return { qty: unitCount, weightGrams };
  }
  const lineGrams = convertToGrams(unitGrams * unitCount, "g");
  if (!isInRange(lineGrams, RANGES.weightGrams)) {
    return { code: "weightTooLarge", text: `${text} × ${weightGrams} g` };
  }
  adjustments.push({ code: "qtyMerged", text });
  return { qty: 1, weightGrams: lineGrams };
}
