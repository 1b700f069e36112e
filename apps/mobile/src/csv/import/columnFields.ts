import { parseWeightUnit } from "@tareline/core";
import { splitWords } from "@/gear/words";
import { isCategoryLabel } from "./categoryLabels";
import { isAmount } from "./cells";
import type { Column, ColumnField } from "./types";
import { COUNT_UNITS, DESCRIPTION_WORDS } from "./vocabulary";

/** A column with the field that its header names, and a sample of its values. */
interface Candidate {
  header: string;
  field: ColumnField | null;
  rank: number;
  values: string[];
}

const REPEATABLE_FIELDS: readonly ColumnField[] = ["weight", "lineWeight", "notes"];
const TEXT_FIELDS: readonly ColumnField[] = ["name", "brand", "product", "category"];
const COUNTER_HEADER_PATTERN = /^(#|number)$/i;
const WEIGHT_CLASS_PATTERN = /^(worn|consumable|base|packed|carried)$/i;

export function hasField(
  columns: readonly Pick<Column, "field">[],
  ...fields: ColumnField[]
): boolean {
  return columns.some((column) => column.field !== null && fields.includes(column.field));
}

function hasMostly({ values }: Candidate, predicate: (value: string) => unknown): boolean {
  return values.filter(predicate).length > values.length / 2;
}

function getUnmapped(columns: readonly Candidate[]): Candidate[] {
  return columns.filter((column) => column.field === null);
}

/** "Number" is a quantity, except in a first column that counts 1, 2, 3. */
function unmapRowCounter([column]: readonly Candidate[]): void {
  if (!column || !COUNTER_HEADER_PATTERN.test(column.header)) return;
  const numbers = column.values.map(Number);
  const increments = numbers.filter((value, index) => value - 1 === numbers[index - 1]);
  if (increments.length >= numbers.length / 2) column.field = null;
}

function hasOnlyCountUnits({ values }: Candidate): boolean {
  return values.length > 0 && values.every((value) => COUNT_UNITS.has(value.toLowerCase()));
}

/** "Units" can head quantities or words such as "pair", and a column of units often has no header. */
function mapUnitColumn(columns: readonly Candidate[]): void {
  for (const column of columns) {
    if (/^units$/i.test(column.header) && hasMostly(column, isAmount)) column.field = "qty";
    if (column.field === "unit" && hasOnlyCountUnits(column)) column.field = null;
    if (column.field === null && hasMostly(column, parseWeightUnit)) column.field = "unit";
  }
}

/** One column, under any header, can class each row as worn, consumable or base weight. */
function mapWeightClassColumn(columns: readonly Candidate[]): void {
  if (hasField(columns, "worn")) return;
  const column = columns.find(
    ({ field, header, values }) =>
      (field === null || /type/i.test(header)) &&
      values.length > 0 &&
      values.every((value) => WEIGHT_CLASS_PATTERN.test(value)),
  );
  if (column) column.field = "worn";
}

/** The column of categories often has no header. */
function mapCategoryColumn(columns: readonly Candidate[]): void {
  if (hasField(columns, "category") || !hasField(columns, "name", "product")) return;
  const column = getUnmapped(columns).find(
    (candidate) => candidate.header === "" && hasMostly(candidate, isCategoryLabel),
  );
  if (column) column.field = "category";
}

function resolveDuplicateFields(columns: readonly Candidate[]): void {
  const usedFields = new Set<ColumnField>();
  for (const column of [...columns].sort((left, right) => left.rank - right.rank)) {
    const { field } = column;
    if (field === null || REPEATABLE_FIELDS.includes(field)) continue;
    if (usedFields.has(field)) column.field = TEXT_FIELDS.includes(field) ? "notes" : null;
    usedFields.add(field);
  }
}

/** Without a name column, the description is the name, else the only unmapped column of text. */
function mapNameColumn(columns: readonly Candidate[]): void {
  if (hasField(columns, "name", "product")) return;
  const description = columns.find(({ header }) =>
    splitWords(header).some((word) => DESCRIPTION_WORDS.has(word)),
  );
  const textColumns = getUnmapped(columns).filter((column) =>
    hasMostly(column, (value) => !isAmount(value)),
  );
  const column = description ?? (textColumns.length === 1 ? textColumns[0] : undefined);
  if (column) column.field = "name";
}

/** Without a weight header, the only unlabelled column of amounts is the weight. */
function mapWeightColumn(columns: readonly Candidate[]): void {
  if (hasField(columns, "weight", "lineWeight")) return;
  const [column, ...otherColumns] = getUnmapped(columns).filter((candidate) =>
    hasMostly(candidate, isAmount),
  );
  if (column?.header === "" && otherColumns.length === 0) column.field = "weight";
}

/** Returns the field of each column, correcting and completing the headers from the values. */
export function detectColumnFields(candidates: readonly Candidate[]): (ColumnField | null)[] {
  const columns = candidates.map((candidate) => ({ ...candidate }));
  unmapRowCounter(columns);
  mapUnitColumn(columns);
  mapWeightClassColumn(columns);
  mapCategoryColumn(columns);
  resolveDuplicateFields(columns);
  mapNameColumn(columns);
  mapWeightColumn(columns);
  return columns.map((column) => column.field);
}

/** Returns each column's field with `field` at `columnIndex`. A field that cannot repeat moves there. */
export function assignColumnField(
  columns: readonly Column[],
  columnIndex: number,
  field: ColumnField | null,
): (ColumnField | null)[] {
  const isExclusive = field !== null && !REPEATABLE_FIELDS.includes(field);
  return columns.map((column) => {
    if (column.index === columnIndex) return field;
    return isExclusive && column.field === field ? null : column.field;
  });
}
