import { isInRange, type NumberRange } from "@tareline/core";
import Papa from "papaparse";
import { z } from "zod";

/** An invalid data file. The message has one line per error, with the file name and row number. */
export class DataFileError extends Error {}

export interface CsvTable<Row> {
  fileName: string;
  /** Receives the trimmed cells by column name, with null for an empty cell. */
  rowSchema: z.ZodType<Row>;
  /** Returns the values that no other row may have. */
  getUniqueKeys: (row: Row) => string[];
}

export const decimalCellSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, {
    error: ({ input }) => `Expected a decimal number, received "${input}"`,
  })
  .transform(Number);

export function buildRangeCellSchema(range: NumberRange): z.ZodType<number, string> {
  return decimalCellSchema.refine((value) => isInRange(value, range), {
    error: ({ input }) => `Expected ${range.min} to ${range.max}, received ${input}`,
  });
}

export function buildListCellSchema<Item>(
  separator: string,
  itemSchema: z.ZodType<Item, string>,
): z.ZodType<Item[]> {
  return z
    .string()
    .transform((cell) => cell.split(separator).map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

/** Returns the rows of `text`, or throws a `DataFileError` with all errors. The header is row 1. */
export function parseCsvTable<Row>(table: CsvTable<Row>, text: string): Row[] {
  const formatError = (rowNumber: number, message: string): string =>
    `${table.fileName} row ${rowNumber}: ${message}`;

  const {
    data,
    errors: [syntaxError],
  } = Papa.parse<string[]>(text, { delimiter: ",", transform: (cell) => cell.trim() });
  if (syntaxError) {
    throw new DataFileError(formatError((syntaxError.row ?? 0) + 1, syntaxError.message));
  }
  const [columnNames, ...records] = data;
  if (!columnNames?.some(Boolean)) throw new DataFileError(formatError(1, "The header is missing"));

  const rows: Row[] = [];
  const errors: string[] = [];
  const rowNumberByKey = new Map<string, number>();
  for (const [index, cells] of records.entries()) {
    const rowNumber = index + 2;
    if (!cells.some(Boolean)) continue;
    if (cells.length !== columnNames.length) {
      errors.push(
        formatError(rowNumber, `Expected ${columnNames.length} cells, received ${cells.length}`),
      );
      continue;
    }

    const result = table.rowSchema.safeParse(
      Object.fromEntries(
        columnNames.map((name, columnIndex) => [name, cells[columnIndex] || null]),
      ),
    );
    if (!result.success) {
      for (const { path, message } of result.error.issues) {
        errors.push(formatError(rowNumber, `${path.join(".")}: ${message}`));
      }
      continue;
    }

    for (const key of new Set(table.getUniqueKeys(result.data))) {
      const firstRowNumber = rowNumberByKey.get(key);
      if (firstRowNumber) {
        errors.push(formatError(rowNumber, `"${key}" duplicates row ${firstRowNumber}`));
      } else {
        rowNumberByKey.set(key, rowNumber);
      }
    }
    rows.push(result.data);
  }
  if (errors.length > 0) throw new DataFileError(errors.join("\n"));
  return rows;
}
