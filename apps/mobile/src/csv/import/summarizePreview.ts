import { calculatePackTotals, type PackTotals } from "@tareline/core";
import { skipRow } from "./parseRow";
import type { ImportPreview, ItemRow, PreviewRow, SkippedRow } from "./types";

export interface ImportSummary {
  /** The rows to import, including those already in the closet, which still join the pack. */
  itemRows: ItemRow[];
  skippedRows: SkippedRow[];
  counts: Record<PreviewRow["status"], number>;
  /** The number of rows that add a gear item. */
  addedCount: number;
  totals: PackTotals;
}

/** Applies the user's selection to `preview`, without parsing again. */
export function summarizePreview(
  preview: ImportPreview,
  uncheckedRowNumbers: ReadonlySet<number> = new Set(),
): ImportSummary {
  const itemRows: ItemRow[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const row of preview.rows) {
    if (row.status === "skipped") skippedRows.push(row);
    else if (uncheckedRowNumbers.has(row.rowNumber)) {
      skippedRows.push(skipRow(row, { code: "unchecked" }));
    } else itemRows.push(row);
  }
  const counts = { ready: 0, adjusted: 0, inCloset: 0, skipped: skippedRows.length };
  for (const row of itemRows) counts[row.status] += 1;
  return {
    itemRows,
    skippedRows,
    counts,
    addedCount: counts.ready + counts.adjusted,
    totals: calculatePackTotals(itemRows.map((row) => row.item)),
  };
}
