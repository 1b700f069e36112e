import type { Category, WeightUnit } from "@tareline/core";
import type { RecordFields } from "@/store/records";
import type { Adjustment, Question, SkipReason } from "./reasons";

export interface TableRow {
  /** Counted from 1 as a spreadsheet does, header and blank rows included. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  delimiter: string;
  /** The rows that are not blank, with trimmed cells. */
  rows: TableRow[];
  columnCount: number;
  /** The index in `rows` of the detected header. */
  headerIndex: number | null;
}

/** `product` takes precedence over `name`. `lineWeight` is the weight of all `qty` units. */
export const COLUMN_FIELDS = [
  "name",
  "brand",
  "product",
  "category",
  "weight",
  "lineWeight",
  "unit",
  "qty",
  "price",
  "currency",
  "worn",
  "consumable",
  "wishlist",
  "notes",
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

export interface Column {
  index: number;
  /** Empty in a file without a header. */
  header: string;
  /** The column's first value. */
  sampleText: string;
  /** Null for a column that is not imported. */
  field: ColumnField | null;
  /** The weight unit and currency that `header` names. */
  unit: WeightUnit | null;
  currency: string | null;
}

export type FileFormat = "lighterPack" | "packstack" | "tareline" | "generic";

export const DECIMAL_MARKS = [
  { name: "point", mark: "." },
  { name: "comma", mark: "," },
] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number]["mark"];

export interface Layout {
  format: FileFormat;
  columns: Column[];
  titleRows: TableRow[];
  headerRow: TableRow | null;
  dataRows: TableRow[];
}

/** The user's choices. Whatever is absent comes from the file. */
export interface ImportOptions {
  hasHeader?: boolean;
  /** The field of each column, by column index. */
  columnFields?: readonly (ColumnField | null)[];
  /** Applies to the weights for which the file names no unit. */
  unit?: WeightUnit;
  /** Applies to the numbers that can be read both ways, such as "1,200". */
  decimalMark?: DecimalMark;
  /** By `CategoryMapping.key`. Null takes each item's category from its text. */
  categoryOverrides?: ReadonlyMap<string, Category | null>;
}

/** What parsing a row needs to know about its file. */
export interface RowContext {
  format: FileFormat;
  columnsByField: Partial<Record<ColumnField, Column[]>>;
  decimalMark: DecimalMark;
  defaultUnit: WeightUnit | null;
  /** The worn column holds unit counts, not flags. */
  hasWornCounts: boolean;
}

/**
 * A gear item and its line. A `qty` of 0 has no line. `currency` is a code, a symbol that several
 * currencies share, or null where the file names none.
 */
export type ImportItem = Omit<RecordFields<"gearItem">, "catalogId" | "isConsumableDefault"> &
  Pick<RecordFields<"packItem">, "qty" | "worn" | "wornQty" | "consumable">;

interface BaseRow {
  rowNumber: number;
  title: string;
  /** The category as the file spells it, or empty. */
  categoryLabel: string;
}

export interface SkippedRow extends BaseRow {
  status: "skipped";
  reason: SkipReason;
}

export interface ItemRow extends BaseRow {
  status: "ready" | "adjusted" | "inCloset";
  item: ImportItem;
  adjustments: Adjustment[];
  closetItemId: string | null;
}

export type PreviewRow = ItemRow | SkippedRow;

export interface CategoryMapping {
  key: string;
  /** Empty for the rows without a category. */
  label: string;
  /** Null where each item's text decides. */
  category: Category | null;
  rowCount: number;
}

export interface ImportPreview {
  format: FileFormat;
  hasHeader: boolean;
  columns: Column[];
  canCreatePack: boolean;
  /** While a question is open, `rows` and `categoryMappings` are empty. */
  question: Question | null;
  rows: PreviewRow[];
  categoryMappings: CategoryMapping[];
}
