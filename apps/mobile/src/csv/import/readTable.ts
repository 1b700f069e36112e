import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT, hasSideBySideLists } from "./headers";
import type { Refusal } from "./reasons";
import { splitRows } from "./splitRows";
import type { Table, TableRow } from "./types";

const MAX_MEGABYTES = 5;
const MAX_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024;
const MAX_ROW_COUNT = 5000;
const MAX_COLUMN_COUNT = 500;

/** The first bytes of the files that users pick by mistake. ZIP covers xlsx, ods and Numbers. */
const BINARY_SIGNATURES = {
  zip: [0x50, 0x4b, 0x03, 0x04],
  xls: [0xd0, 0xcf, 0x11, 0xe0],
  pdf: [0x25, 0x50, 0x44, 0x46],
  png: [0x89, 0x50, 0x4e, 0x47],
  jpeg: [0xff, 0xd8, 0xff],
};

type TableResult = { table: Table; refusal?: never } | { table?: never; refusal: Refusal };

/** Returns the refusal for a file of `byteCount` bytes, or null. Call it before reading the file. */
export function checkFileSize(byteCount: number): Refusal | null {
  return byteCount > MAX_BYTE_COUNT ? { code: "fileTooLarge", limit: MAX_MEGABYTES } : null;
}

function checkFileType(bytes: Uint8Array): Refusal | null {
  const isBinary = Object.values(BINARY_SIGNATURES).some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  return isBinary ? { code: "binaryFile" } : null;
}

function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Counts the cells up to the last filled one, since a spreadsheet can add thousands of empty ones. */
function countColumns({ cells }: TableRow): number {
  let columnCount = cells.length;
  while (cells[columnCount - 1] === "") columnCount -= 1;
  return columnCount;
}

/** Turns a file's bytes into rows of cells, or refuses the whole file. */
export function readTable(bytes: Uint8Array): TableResult {
  const refusal = checkFileSize(bytes.length) ?? checkFileType(bytes);
  if (refusal) return { refusal };

  const text = decodeText(bytes);
  if (text === null) return { refusal: { code: "notUtf8" } };
  if (text.includes("\0")) return { refusal: { code: "binaryFile" } };

  const { delimiter, rows, brokenLineNumber } = splitRows(
    text,
    HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1,
  );
  if (brokenLineNumber !== null) {
    return { refusal: { code: "brokenQuoting", lineNumber: brokenLineNumber } };
  }

  const columnCount = Math.max(0, ...rows.map(countColumns));
  if (columnCount > MAX_COLUMN_COUNT) {
    return { refusal: { code: "tooManyColumns", limit: MAX_COLUMN_COUNT } };
  }

  const headerIndex = findHeaderIndex(rows);
  const headerRow = headerIndex === null ? undefined : rows[headerIndex];
  const dataRowCount = headerIndex === null ? rows.length : rows.length - headerIndex - 1;
  if (dataRowCount === 0) return { refusal: { code: "emptyFile" } };
  if (dataRowCount > MAX_ROW_COUNT) {
    return { refusal: { code: "tooManyRows", limit: MAX_ROW_COUNT } };
  }
  if (headerRow && hasSideBySideLists(headerRow)) return { refusal: { code: "sideBySideLists" } };
  return { table: { delimiter, rows, columnCount, headerIndex } };
}
