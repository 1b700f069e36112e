import type { WeightUnit } from "@tareline/core";
import { getCell } from "./cells";
import type { DecimalMark, Layout, RowContext } from "./types";

/** Settles the conventions that hold for every row of a file. */
export function buildRowContext(
  layout: Layout,
  decimalMark: DecimalMark,
  defaultUnit: WeightUnit | null,
): RowContext {
  const { format, dataRows } = layout;
  const columnsByField: RowContext["columnsByField"] = {};
  for (const column of layout.columns) {
    if (column.field === null) continue;
    columnsByField[column.field] ??= [];
    columnsByField[column.field]?.push(column);
  }
  const hasCountAboveOne = dataRows.some((row) => Number(getCell(row, columnsByField.worn)) > 1);
  return {
    format,
    columnsByField,
    decimalMark,
    defaultUnit,
    hasWornCounts: format === "packstack" || hasCountAboveOne,
  };
}
