import { sumBy } from "@tareline/core";
import type { ImportSummary } from "../import/summarizePreview";
import type { PreviewRow } from "../import/types";

export const ROW_FILTERS = ["all", "ready", "skipped", "adjusted", "inCloset"] as const;
export type RowFilter = (typeof ROW_FILTERS)[number];

/** The statuses that each filter lists, with those that need the user's attention first. */
const STATUSES_BY_FILTER: Record<RowFilter, PreviewRow["status"][]> = {
  all: ["skipped", "adjusted", "ready", "inCloset"],
  ready: ["adjusted", "ready"],
  skipped: ["skipped"],
  adjusted: ["adjusted"],
  inCloset: ["inCloset"],
};

export function countRows(counts: ImportSummary["counts"], filter: RowFilter): number {
  return sumBy(STATUSES_BY_FILTER[filter], (status) => counts[status]);
}

/** Returns the rows of `filter`. An unchecked row keeps its position, and is also listed as skipped. */
export function filterRows(
  rows: readonly PreviewRow[],
  filter: RowFilter,
  uncheckedRowNumbers: ReadonlySet<number>,
): PreviewRow[] {
  if (filter === "skipped") {
    return rows.filter((row) => row.status === "skipped" || uncheckedRowNumbers.has(row.rowNumber));
  }
  return STATUSES_BY_FILTER[filter].flatMap((status) =>
    rows.filter((row) => row.status === status),
  );
}
