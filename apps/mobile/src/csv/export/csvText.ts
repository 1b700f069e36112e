import { convertToGrams } from "@tareline/core";
import Papa from "papaparse";
import { FORMULA_PATTERN } from "../formats";

export function formatCsv(rows: string[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, quotes: hasOtherDelimiter })}\r\n`;
}

/** Spreadsheets in many locales split unquoted cells at semicolons or tabs. */
function hasOtherDelimiter(cell: string): boolean {
  return /[;\t]/.test(cell);
}

export function formatGramsCell(weightGrams: number): string {
  return String(convertToGrams(weightGrams, "g"));
}
