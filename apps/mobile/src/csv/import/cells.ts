import { splitWeightTerms, type WeightTerm } from "@tareline/core";
import { parseDecimal } from "./numbers";
import type { Column, TableRow } from "./types";
import { PLACEHOLDERS } from "./vocabulary";

/** Returns the first value that `row` has in `columns`, or "". */
export function getCell(row: TableRow, columns: readonly Column[] = []): string {
  for (const column of columns) {
    const cell = row.cells[column.index];
    if (cell) return cell;
  }
  return "";
}

/** Returns the cells at `columnIndex` that are not empty. */
export function getColumnValues(rows: readonly TableRow[], columnIndex: number): string[] {
  return rows.map((row) => row.cells[columnIndex] ?? "").filter(Boolean);
}

export function hasValue(cell: string): boolean {
  return cell !== "" && !PLACEHOLDERS.has(cell.toLowerCase());
}

/** Splits `cell` into weight terms. The "E" of a spreadsheet's "5E-04" is not a unit. */
export function splitWeightCell(cell: string): WeightTerm[] | null {
  const isBareNumber = parseDecimal(cell, ".") !== null;
  return isBareNumber ? [{ amountText: cell, unit: null }] : splitWeightTerms(cell);
}

/** Tests whether `cell` is a number, with or without a weight unit. */
export function isAmount(cell: string): boolean {
  return (
    splitWeightCell(cell)?.every((term) => parseDecimal(term.amountText, ".") !== null) ?? false
  );
}
