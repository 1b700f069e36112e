import { getGearTitle } from "@tareline/core";
import { getCell } from "./cells";
import { readFlags } from "./fields/flags";
import { readPrice } from "./fields/price";
import { readQuantityAndWeight } from "./fields/quantity";
import { readTexts } from "./fields/texts";
import type { Adjustment, SkipReason } from "./reasons";
import type { ImportItem, PreviewRow, RowContext, SkippedRow, TableRow } from "./types";

export function skipRow(
  { rowNumber, title, categoryLabel }: Pick<PreviewRow, "rowNumber" | "title" | "categoryLabel">,
  reason: SkipReason,
): SkippedRow {
  return { status: "skipped", rowNumber, title, categoryLabel, reason };
}

/** Reads `row` on its own. Its category is `other` until `assignCategories` has run. */
export function parseRow(row: TableRow, context: RowContext): PreviewRow {
  const adjustments: Adjustment[] = [];
  const texts = readTexts(row, context, adjustments);
  const { rowNumber } = row;
  const title = getGearTitle(texts);
  const categoryLabel = getCell(row, context.columnsByField.category);
  if (title === "") return skipRow({ rowNumber, title, categoryLabel }, { code: "noName" });

  const amounts = readQuantityAndWeight(row, context, adjustments);
  if ("code" in amounts) return skipRow({ rowNumber, title, categoryLabel }, amounts);

  const item: ImportItem = {
    category: "other",
    ...texts,
    ...amounts,
    ...readPrice(row, context, adjustments),
    ...readFlags(row, context, amounts.qty, adjustments),
  };
  const status = adjustments.length > 0 ? "adjusted" : "ready";
  return { status, rowNumber, title, categoryLabel, item, adjustments, closetItemId: null };
}
