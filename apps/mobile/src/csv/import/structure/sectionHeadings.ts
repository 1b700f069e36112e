import { getLineGrams } from "@tareline/core";
import { classifyProduct } from "@/gear/classifyProduct";
import { isCategoryLabel } from "../categoryLabels";
import { isAmount } from "../cells";
import { parseHeader } from "../headers";
import { skipRow } from "../parseRow";
import type { Layout, PreviewRow, SkippedRow, TableRow } from "../types";
import { FALSE_WORDS } from "../vocabulary";
import { isSum } from "./totals";

/** Capitals throughout (too long for an acronym such as "GPS"), or a final colon. */
const HEADING_STYLE_PATTERN = /^(?=.*[A-Z]{4})[^a-z]+$|:$/;
const MAX_SECTION_ROW_COUNT = 50;

function createHeading({ rowNumber }: PreviewRow, text: string): SkippedRow {
  const label = text.replace(/:$/, "");
  return skipRow({ rowNumber, title: label, categoryLabel: label }, { code: "sectionHeading" });
}

/** Returns the text of `row` if it has only one, besides sums and unchecked checkboxes, else "". */
function getOnlyText(row: TableRow | undefined): string {
  const texts = row?.cells.filter(
    (cell) => cell !== "" && !isAmount(cell) && !FALSE_WORDS.has(cell.toLowerCase()),
  );
  return texts?.length === 1 ? (texts[0] ?? "") : "";
}

function followsBlankRow(rows: readonly PreviewRow[], index: number): boolean {
  const [row, previousRow] = [rows[index], rows[index - 1]];
  return (
    row !== undefined && previousRow !== undefined && row.rowNumber > previousRow.rowNumber + 1
  );
}

function hasWeight(row: PreviewRow): boolean {
  if (row.status !== "skipped") return row.item.weightGrams > 0;
  return row.reason.code !== "emptyWeight" && row.reason.code !== "noName";
}

/** Returns the heading that the row at `index` holds, or "". */
function getHeadingText(rows: readonly PreviewRow[], index: number, layout: Layout): string {
  const row = rows[index];
  if (row?.status === "skipped" && row.reason.code === "repeatedHeader") {
    return isSectionName(row.title) ? row.title : "";
  }
  if (!row || hasWeight(row) || index === rows.length - 1) return "";

  const text = getOnlyText(layout.dataRows[index]);
  if (text === row.categoryLabel) return text;
  // A weight of 0 is a formula's result beside "Kitchen", but an item's weight beside "Water".
  if (row.status !== "skipped") {
    return isCategoryLabel(text) && hasEmptyWeightCell(layout, index) ? text : "";
  }
  const hasHeadingStyle =
    HEADING_STYLE_PATTERN.test(text) ||
    (followsBlankRow(rows, index) && !followsBlankRow(rows, index + 1));
  return isCategoryLabel(text) || (hasHeadingStyle && classifyProduct(text) === null) ? text : "";
}

function hasEmptyWeightCell({ columns, dataRows }: Layout, rowIndex: number): boolean {
  return columns.some(
    ({ field, index }) => field === "weight" && !dataRows[rowIndex]?.cells[index],
  );
}

/** Returns the first section's heading where it is in the header row or directly above it. */
export function getInitialLabel({ headerRow, titleRows, columns }: Layout): string {
  const nameHeader = columns.find((column) => column.field === "name")?.header ?? "";
  if (isSectionName(nameHeader)) return nameHeader;
  const title = getOnlyText(titleRows.find((row) => row.rowNumber + 1 === headerRow?.rowNumber));
  return isCategoryLabel(title) ? title : "";
}

/** Marks the rows without a weight that hold only a category, or a text set off as a heading. */
export function markSectionHeadings(rows: PreviewRow[], layout: Layout): PreviewRow[] {
  if (layout.format !== "generic") return rows;
  const texts = rows.map((_, index) => getHeadingText(rows, index, layout));
  // A single candidate in the middle of a list is an item that has not been weighed.
  const hasSections = texts[0] || getInitialLabel(layout) || texts.filter(Boolean).length > 1;
  if (!hasSections) return rows;
  return rows.map((row, index) => (texts[index] ? createHeading(row, texts[index]) : row));
}

/** Tests whether a header cell names its section in place of its column: "Shelter,Weight". */
function isSectionName(header: string): boolean {
  return isCategoryLabel(header) && parseHeader(header).field === null;
}

function startsSection(rows: readonly PreviewRow[], index: number): boolean {
  const row = rows[index];
  return (
    !row || row.status === "skipped" || followsBlankRow(rows, index) || isCategoryLabel(row.title)
  );
}

/** Counts the rows that the row at `index` sums up, if it is named after a category, else 0. */
function countSummedRows(rows: readonly PreviewRow[], index: number): number {
  const heading = rows[index];
  if (!heading || heading.status === "skipped" || heading.categoryLabel !== "") return 0;
  if (!isCategoryLabel(heading.title)) return 0;
  let sumGrams = 0;
  for (let rowCount = 1; rowCount <= MAX_SECTION_ROW_COUNT; rowCount++) {
    const row = rows[index + rowCount];
    if (!row || row.status === "skipped") continue;
    sumGrams += getLineGrams(row.item);
    if (isSum(heading, sumGrams) && startsSection(rows, index + rowCount + 1)) return rowCount;
  }
  return 0;
}

/** Marks the headings that carry their section's subtotal, and would otherwise pass for items. */
export function markSubtotalHeadings(rows: PreviewRow[], layout: Layout): PreviewRow[] {
  if (layout.format !== "generic") return rows;
  // A sheet in this style starts with a heading. Elsewhere an equal sum is a coincidence.
  const firstItemIndex = rows.findIndex((row) => row.status !== "skipped");
  if (countSummedRows(rows, firstItemIndex) === 0) return rows;
  const rowCounts = rows.map((_, index) => countSummedRows(rows, index));
  if (!rowCounts.some((rowCount) => rowCount > 1)) return rows;
  return rows.map((row, index) => (rowCounts[index] ? createHeading(row, row.title) : row));
}
