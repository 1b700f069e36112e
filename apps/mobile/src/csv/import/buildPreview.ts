import { assignCategories } from "./assignCategories";
import { hasField } from "./columnFields";
import { resolveLayout } from "./layout";
import { type ClosetItem, matchCloset } from "./matchCloset";
import { detectDecimalMark } from "./numbers";
import { parseRow } from "./parseRow";
import type { Question } from "./reasons";
import { buildRowContext } from "./rowContext";
import { inheritCategoryLabels } from "./structure/inheritLabels";
import { skipLaterHeaders, skipShiftedRows } from "./structure/misalignedRows";
import { markSectionHeadings, markSubtotalHeadings } from "./structure/sectionHeadings";
import { skipCategorySums, skipTotalsRows } from "./structure/totals";
import type { ImportOptions, ImportPreview, Layout, PreviewRow, Table } from "./types";

/** The steps that read a row in the context of the others. Each keeps one row per data row. */
const STRUCTURE_STEPS = [
  skipShiftedRows,
  skipLaterHeaders,
  skipTotalsRows,
  markSectionHeadings,
  markSubtotalHeadings,
  inheritCategoryLabels,
  skipCategorySums,
];

function findColumnQuestion({ columns }: Layout): Question | null {
  if (!hasField(columns, "name", "product", "brand")) return { code: "missingNameColumn" };
  if (!hasField(columns, "weight", "lineWeight")) return { code: "missingWeightColumn" };
  return null;
}

function findUnitQuestion(rows: readonly PreviewRow[]): Question | null {
  for (const row of rows) {
    if (row.status === "skipped" && row.reason.code === "unitlessWeight") {
      return { code: "missingUnit", rowNumber: row.rowNumber, text: row.reason.text };
    }
  }
  return null;
}

function createEmptyPreview(
  { format, headerRow, columns }: Layout,
  question: Question | null,
): ImportPreview {
  return {
    format,
    hasHeader: headerRow !== null,
    columns,
    canCreatePack: hasField(columns, "qty", "worn"),
    question,
    rows: [],
    categoryMappings: [],
  };
}

/** Returns what importing `table` would do with each data row, or the question to ask first. */
export function buildPreview(
  table: Table,
  options: ImportOptions,
  closetItems: readonly ClosetItem[],
): ImportPreview {
  const layout = resolveLayout(table, options);
  const columnQuestion = findColumnQuestion(layout);
  if (columnQuestion) return createEmptyPreview(layout, columnQuestion);

  const decimalMark = options.decimalMark ?? detectDecimalMark(layout, table.delimiter);
  if (typeof decimalMark !== "string") return createEmptyPreview(layout, decimalMark);

  const context = buildRowContext(layout, decimalMark, options.unit ?? null);
  let parsedRows = layout.dataRows.map((row) => parseRow(row, context));
  for (const applyStep of STRUCTURE_STEPS) parsedRows = applyStep(parsedRows, layout);
  const unitQuestion = findUnitQuestion(parsedRows);
  if (unitQuestion) return createEmptyPreview(layout, unitQuestion);

  const { rows, categoryMappings } = assignCategories(parsedRows, options.categoryOverrides);
  return {
    ...createEmptyPreview(layout, null),
    rows: matchCloset(rows, closetItems),
    categoryMappings,
  };
}
