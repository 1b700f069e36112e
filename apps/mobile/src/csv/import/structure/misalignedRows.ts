import { isAmount } from "../cells";
import { isWeightHeader, parseHeader } from "../headers";
import { skipRow } from "../parseRow";
import type { Layout, PreviewRow } from "../types";

const SPLIT_NUMBER_PATTERN = /^\d+,\d+$/;

/** Skips the rows whose cells an unquoted delimiter has shifted, as in `Tent,1,25` for 1.25 kg. */
export function skipShiftedRows(rows: PreviewRow[], layout: Layout): PreviewRow[] {
  const { headerRow, dataRows, columns } = layout;
  if (!headerRow) return rows;
  const headerWidth = headerRow.cells.length;
  const weightIndex = columns.findIndex((column) => column.field === "weight");
  const hasTrailingDelimiters = dataRows.every((row) => row.cells.length > headerWidth);

  return rows.map((row, index) => {
    const cells = dataRows[index]?.cells ?? [];
    if (cells.length <= headerWidth) return row;
    const hasSplitWeight =
      !hasTrailingDelimiters &&
      SPLIT_NUMBER_PATTERN.test(cells.slice(weightIndex, weightIndex + 2).join());
    return hasSplitWeight || cells.slice(headerWidth).some(Boolean)
      ? skipRow(row, { code: "extraCells" })
      : row;
  });
}

/** Tests for a header among the data. "g" in the unit column is a value, not a weight header. */
function isHeaderRow(cells: readonly string[], { columns }: Layout): boolean {
  const labels = cells.filter((cell, index) => cell !== "" && columns[index]?.field !== "unit");
  return labels.length > 1 && !labels.some(isAmount) && labels.some(isWeightHeader);
}

function hasSameColumns(cells: readonly string[], { columns }: Layout): boolean {
  return columns.every((column) => {
    const { field, unit } = parseHeader(cells[column.index] ?? "");
    const originalField = parseHeader(column.header).field;
    if (field === null || originalField === null) return true;
    return field === originalField && (unit === null || unit === column.unit);
  });
}

/** Skips repeated headers, and the rows under a header whose columns or units differ. */
export function skipLaterHeaders(rows: PreviewRow[], layout: Layout): PreviewRow[] {
  let differentHeaderRowNumber: number | null = null;
  return rows.map((row, index) => {
    const cells = layout.dataRows[index]?.cells ?? [];
    if (row.status === "skipped" && isHeaderRow(cells, layout)) {
      differentHeaderRowNumber = hasSameColumns(cells, layout) ? null : row.rowNumber;
      return skipRow({ ...row, categoryLabel: "" }, { code: "repeatedHeader" });
    }
    if (differentHeaderRowNumber === null) return row;
    return skipRow(row, { code: "differentHeader", rowNumber: differentHeaderRowNumber });
  });
}
