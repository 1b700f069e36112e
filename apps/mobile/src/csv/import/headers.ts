import { parseWeightUnit } from "@tareline/core";
import { splitList, splitWords } from "@/gear/words";
import { isAmount } from "./cells";
import { parseCurrency } from "./currencies";
import { COLUMN_FIELDS, type Column, type ColumnField, type TableRow } from "./types";
import { HEADER_FILLER_WORDS, HEADER_SYNONYMS } from "./vocabulary";

/** How many rows at the top of a file can hold its header. */
export const HEADER_SEARCH_ROW_COUNT = 50;

interface Synonym {
  field: ColumnField | null;
  /** The index among the field's synonyms. */
  rank: number;
}

type ParsedHeader = Synonym & Pick<Column, "unit" | "currency">;

const UNKNOWN_HEADER: Synonym = { field: null, rank: Number.MAX_SAFE_INTEGER };
const SYNONYMS = new Map<string, Synonym>(
  COLUMN_FIELDS.flatMap((field) =>
    splitList(HEADER_SYNONYMS[field]).map((text, rank) => [text, { field, rank }] as const),
  ),
);
const FIELDS_WITH_UNIT: readonly (ColumnField | null)[] = [
  "weight",
  "lineWeight",
  "unit",
  "worn",
  "consumable",
];

function splitHeaderWords(header: string): string[] {
  return splitWords(header.replace(/([a-z]{2})([A-Z])/g, "$1 $2").replace(/^#$/, "number"));
}

function findSynonym(header: string): Synonym | undefined {
  const allWords = splitHeaderWords(header);
  const words = allWords.filter(
    (word) => !HEADER_FILLER_WORDS.has(word) && !parseWeightUnit(word) && !parseCurrency(word),
  );
  // "Weight per unit" is "unit weight", and "Unit of weight" is "weight unit".
  if (allWords.includes("per") || allWords.includes("of") || /\/\s*unit/i.test(header)) {
    words.reverse();
  }
  return SYNONYMS.get(words.join(" ")) ?? SYNONYMS.get(words.reverse().join(" "));
}

/** Returns the field, weight unit and currency that a header cell names. */
export function parseHeader(header: string): ParsedHeader {
  const words = splitHeaderWords(header);
  const units = [...new Set(words.map(parseWeightUnit))].filter((unit) => unit !== null);
  const currency =
    [...words, ...header.split(/[\s()[\]/]+/)].map(parseCurrency).find(Boolean) ?? null;
  const hasUnit = units.length > 0;

  // A unit implies the word "weight": "oz", "Total (g)".
  const impliedSynonym = hasUnit ? findSynonym(`${header} weight`) : undefined;
  const synonym =
    impliedSynonym ??
    findSynonym(header) ??
    findSynonym(header.replace(/[([].*/s, "")) ??
    UNKNOWN_HEADER;
  const isRatio =
    header.includes("%") ||
    (hasUnit && (currency !== null || !FIELDS_WITH_UNIT.includes(synonym.field)));
  const unit = units.length === 1 ? (units[0] ?? null) : null;
  return { ...(isRatio ? UNKNOWN_HEADER : synonym), unit, currency };
}

/** Tests whether `cell` heads a weight column. The word check spares most cells the full parse. */
export function isWeightHeader(cell: string): boolean {
  const hasWeightWord = splitHeaderWords(cell).some(
    (word) => SYNONYMS.get(word)?.field === "weight" || parseWeightUnit(word),
  );
  return hasWeightWord && parseHeader(cell).field === "weight";
}

function getFields(cells: readonly string[]): Set<ColumnField | null> {
  return new Set(
    cells
      .filter(Boolean)
      .map((cell) => parseHeader(cell).field)
      .filter(Boolean),
  );
}

/** Tests whether `cells` name both an item column and a weight column. */
export function isCompleteHeader(cells: readonly string[]): boolean {
  // Beside an amount, "g" is a value of the unit column, not the header of a weight column.
  const fields = getFields(
    cells.some(isAmount) ? cells.filter((cell) => !parseWeightUnit(cell)) : cells,
  );
  return (
    (fields.has("name") || fields.has("product")) &&
    (fields.has("weight") || fields.has("lineWeight"))
  );
}

/** Returns the index of the header, from the strongest evidence that the top of `rows` has. */
export function findHeaderIndex(rows: readonly TableRow[]): number | null {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const knownRow =
    topRows.find((row) => isCompleteHeader(row.cells)) ??
    topRows.find((row) => !row.cells.some(isAmount) && getFields(row.cells).size >= 2);
  if (knownRow) return rows.indexOf(knownRow);

  const firstWideRow = topRows.find((row) => row.cells.filter(Boolean).length >= 2);
  return firstWideRow && !firstWideRow.cells.some(isAmount) ? rows.indexOf(firstWideRow) : null;
}

export function hasSideBySideLists({ cells }: TableRow): boolean {
  const repeatedCells = cells.filter((cell, index) => cells.indexOf(cell) < index);
  return isCompleteHeader(repeatedCells);
}
