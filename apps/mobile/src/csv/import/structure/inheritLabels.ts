import { sumBy } from "@tareline/core";
import { classifyProduct } from "@/gear/classifyProduct";
import { parseCategoryLabel } from "../categoryLabels";
import type { Layout, PreviewRow } from "../types";
import { getInitialLabel } from "./sectionHeadings";

const SAMPLE_ROW_COUNT = 100;

function isHeading(row: PreviewRow): boolean {
  return row.status === "skipped" && row.reason.code === "sectionHeading";
}

/** A file that repeats a label on consecutive items labels each item, so its blanks are missing. */
function hasRepeatedLabels(rows: readonly PreviewRow[]): boolean {
  const labels = rows.filter((row) => row.status !== "skipped").map((row) => row.categoryLabel);
  return labels.some((label, index) => label !== "" && label === labels[index - 1]);
}

/** Returns 1 if the name of `row` agrees with its label, -1 if it contradicts it, else 0. */
function scoreLabel(row: PreviewRow): number {
  const labelCategory = parseCategoryLabel(row.categoryLabel);
  const nameCategory = classifyProduct(row.title)?.category;
  if (!labelCategory || !nameCategory || labelCategory === "other" || nameCategory === "other") {
    return 0;
  }
  return labelCategory === nameCategory ? 1 : -1;
}

/**
 * Gives unlabelled items the label of their section heading or of their group's first row, unless
 * most of their names contradict it, which shows that the file is not grouped.
 */
export function inheritCategoryLabels(rows: PreviewRow[], layout: Layout): PreviewRow[] {
  if (layout.format !== "generic" || hasRepeatedLabels(rows)) return rows;
  let categoryLabel = rows.some(isHeading) ? getInitialLabel(layout) : "";
  const labelledRows = rows.map((row) => {
    const isTotal = row.status === "skipped" && row.reason.code === "totalsRow";
    if (!isTotal) categoryLabel = row.categoryLabel || categoryLabel;
    return row.status === "skipped" || row.categoryLabel === categoryLabel
      ? row
      : { ...row, categoryLabel };
  });
  const changedRows = labelledRows.filter((row, index) => row !== rows[index]);
  return sumBy(changedRows.slice(0, SAMPLE_ROW_COUNT), scoreLabel) >= 0 ? labelledRows : rows;
}
