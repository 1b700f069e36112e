import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "@tareline/core";
import { truncateText } from "@/lib/truncateText";
import { getCell, hasValue } from "../cells";
import type { Adjustment } from "../reasons";
import type { ImportItem, RowContext, TableRow } from "../types";

function isLink(text: string): boolean {
  return /^https?:/i.test(text);
}

/** Reads the names of `row`. The notes keep whatever text the names have no room for. */
export function readTexts(
  row: TableRow,
  { columnsByField }: RowContext,
  adjustments: Adjustment[],
): Pick<ImportItem, "brand" | "product" | "notes"> {
  const brand = getCell(row, columnsByField.brand);
  const name = getCell(row, columnsByField.name);
  const productCell = getCell(row, columnsByField.product);
  const product = hasValue(productCell) ? productCell : name || productCell;

  const longNames = [brand, product].filter((text) => text.length > MAX_NAME_LENGTH);
  if (longNames.length > 0) adjustments.push({ code: "nameShortened" });

  const noteCells = columnsByField.notes?.map((column) => row.cells[column.index] ?? "") ?? [];
  // Lists show the first line of the notes, so links go last.
  noteCells.sort((left, right) => Number(isLink(left)) - Number(isLink(right)));
  const notes = [...longNames, name === product ? "" : name, ...noteCells]
    .filter(Boolean)
    .join("\n");
  if (notes.length > MAX_NOTES_LENGTH) adjustments.push({ code: "notesShortened" });

  return {
    brand: truncateText(brand, MAX_NAME_LENGTH),
    product: truncateText(product, MAX_NAME_LENGTH),
    notes: truncateText(notes, MAX_NOTES_LENGTH) || null,
  };
}
