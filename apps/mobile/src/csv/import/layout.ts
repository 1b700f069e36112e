import { parseWeightUnit } from "@tareline/core";
import { splitWords } from "@/gear/words";
import { CLOSET_HEADERS, LIGHTERPACK_HEADERS } from "../formats";
import { getColumnValues } from "./cells";
import { detectColumnFields } from "./columnFields";
import { parseHeader } from "./headers";
import type { FileFormat, ImportOptions, Layout, Table, TableRow } from "./types";

const SAMPLE_ROW_COUNT = 100;

/** The headers that identify each app's export. Old LighterPack files have six columns. */
const FORMAT_HEADERS: readonly (readonly [FileFormat, readonly string[]])[] = [
  ["lighterPack", LIGHTERPACK_HEADERS.slice(0, 6)],
  ["packstack", ["manufacturer", "product", "category", "weight", "unit", "quantity"]],
  ["tareline", CLOSET_HEADERS],
];

function getHeaderKey(header: string): string {
  return splitWords(header).join("");
}

function detectFormat(headers: readonly string[]): FileFormat {
  const keys = new Set(headers.map(getHeaderKey));
  const match = FORMAT_HEADERS.find(([, required]) =>
    required.every((header) => keys.has(getHeaderKey(header))),
  );
  return match?.[0] ?? "generic";
}

/** Returns the cells of `row` if it continues the header with units only, as in ",g,oz". */
function getUnitCells(row: TableRow | undefined): string[] {
  const isUnitRow = row?.cells.every((cell) => cell === "" || parseWeightUnit(getHeaderKey(cell)));
  return row && isUnitRow ? row.cells : [];
}

/** Separates the titles, header and data of `table`, and assigns each column its field. */
export function resolveLayout(table: Table, options: ImportOptions): Layout {
  const hasHeader = options.hasHeader ?? table.headerIndex !== null;
  const headerIndex = table.headerIndex ?? 0;
  const headerRow = hasHeader ? (table.rows[headerIndex] ?? null) : null;
  const titleRows = hasHeader ? table.rows.slice(0, headerIndex) : [];
  const dataRows = hasHeader ? table.rows.slice(headerIndex + 1) : table.rows;

  const unitCells = hasHeader ? getUnitCells(dataRows[0]) : [];
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  const candidates = Array.from({ length: table.columnCount }, (_, index) => {
    const header = `${headerRow?.cells[index] ?? ""} ${unitCells[index] ?? ""}`.trim();
    return { ...parseHeader(header), header, values: getColumnValues(sampleRows, index) };
  });
  const fields = options.columnFields ?? detectColumnFields(candidates);
  const columns = candidates.map(({ header, unit, currency, values }, index) => ({
    index,
    header,
    sampleText: values[0] ?? "",
    field: fields[index] ?? null,
    unit,
    currency,
  }));
  return { format: detectFormat(headerRow?.cells ?? []), columns, titleRows, headerRow, dataRows };
}
