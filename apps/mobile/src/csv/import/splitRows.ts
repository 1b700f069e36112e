import Papa from "papaparse";
import { unescapeFormula } from "../formats";
import { isAmount } from "./cells";
import { HEADER_SEARCH_ROW_COUNT, isCompleteHeader } from "./headers";
import type { TableRow } from "./types";

/** In order of precedence: commas are also frequent inside the cells of the other layouts. */
const DELIMITERS = ["\t", ";", ",", "|"];
/** Excel's first line that names the delimiter. Excel does not show it as a row. */
const DELIMITER_LINE_PATTERN = /^"?sep=([\t;,|])"?[\t;, ]*\n/i;
const DELIMITER_SAMPLE_LENGTH = 20_000;

interface SplitResult {
  delimiter: string;
  rows: TableRow[];
  /** The line of the first stray quotation mark, at which `rows` ends. */
  brokenLineNumber: number | null;
}

/** Returns the delimiter that reveals a header, else the one that splits the most rows. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: "greedy" });
    const wideRows = data.slice(0, HEADER_SEARCH_ROW_COUNT).filter((cells) => cells.length > 1);
    const headerCells = wideRows.find(isCompleteHeader);
    return headerCells ? HEADER_SEARCH_ROW_COUNT + headerCells.length : wideRows.length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",";
}

/** A formatted sheet can end in a million delimiter-only rows, which are slow to parse. */
function trimBlankRows(text: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && ",;\t\n".includes(text.charAt(endIndex - 1))) endIndex -= 1;
  const lineEndIndex = text.indexOf("\n", endIndex);
  return lineEndIndex === -1 ? text : text.slice(0, lineEndIndex + 1);
}

/** Papa Parse recognizes a quoted cell only if the quote directly follows the delimiter. */
function trimQuotedCells(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\\n]`;
  const quotedCell = '"[^"]*(?:""[^"]*)*"';
  return text.replace(
    new RegExp(`(^|${boundary}) *(${quotedCell}) *(?=${boundary}|$)`, "g"),
    "$1$2",
  );
}

/**
 * Two stray quotes, such as ditto marks, are valid CSV for one cell of several lines. The sign is
 * that the first and last line each have the shape of a whole row, with an amount in one column.
 */
function hasMergedRows(cells: readonly string[], delimiter: string, rowWidth: number): boolean {
  const lines = cells.join(delimiter).split("\n");
  if (lines.length === 1) return false;
  const firstCells = lines[0]?.split(delimiter) ?? [];
  const lastCells = lines.pop()?.split(delimiter) ?? [];
  return (
    firstCells.length === rowWidth &&
    lastCells.length === rowWidth &&
    firstCells.some((cell, index) => isAmount(cell) && isAmount(lastCells[index] ?? ""))
  );
}

/** Splits `fileText` into rows that are not blank, and stops after `maxRowCount` of them. */
export function splitRows(fileText: string, maxRowCount: number): SplitResult {
  const normalizedText = trimBlankRows(fileText.replace(/\r\n?/g, "\n"));
  const declaredDelimiter = DELIMITER_LINE_PATTERN.exec(normalizedText)?.[1];
  const delimiter = declaredDelimiter ?? detectDelimiter(normalizedText);
  const text = trimQuotedCells(normalizedText.replace(DELIMITER_LINE_PATTERN, ""), delimiter);

  const result: SplitResult = { delimiter, rows: [], brokenLineNumber: null };
  let rowNumber = 0;
  let rowOffset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step: ({ data, errors, meta }, parser) => {
      const rowWidth = (result.rows.at(-1)?.cells ?? data).length;
      if (errors.length > 0 || hasMergedRows(data, delimiter, rowWidth)) {
        const lineCount = text.slice(0, errors[0]?.index ?? rowOffset).split("\n").length;
        result.brokenLineNumber = lineCount + (declaredDelimiter ? 1 : 0);
        parser.abort();
        return;
      }
      rowNumber += 1;
      rowOffset = meta.cursor;
      const cells = data.map((cell) => unescapeFormula(cell.trim()));
      if (cells.some(Boolean)) result.rows.push({ rowNumber, cells });
      if (result.rows.length === maxRowCount) parser.abort();
    },
  });
  return result;
}
