/** Prints, as JSON, what the app's import makes of a file when the closet is empty. */
import { readFileSync, statSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { convertToGrams, parseWeightUnit } from "@tareline/core";
import { buildPreview } from "@/csv/import/buildPreview";
import { describeReason } from "@/csv/import/describeReason";
import { checkFileSize, readTable } from "@/csv/import/readTable";
import { summarizePreview } from "@/csv/import/summarizePreview";
import {
  DECIMAL_MARKS,
  type DecimalMark,
  type ImportOptions,
  type ImportPreview,
} from "@/csv/import/types";

const USAGE =
  "Usage: npm run -s import:preview -- FILE [--unit g|kg|oz|lb] [--decimal point|comma]";

function parseDecimalMark(name: string): DecimalMark | null {
  return DECIMAL_MARKS.find((option) => option.name === name)?.mark ?? null;
}

function parseArguments(): { filePath: string; options: ImportOptions } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { unit: { type: "string" }, decimal: { type: "string" } },
  });
  const [file] = positionals;
  const unit = values.unit === undefined ? undefined : parseWeightUnit(values.unit);
  const decimalMark = values.decimal === undefined ? undefined : parseDecimalMark(values.decimal);
  if (!file || positionals.length > 1 || unit === null || decimalMark === null) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the package root, and passes the caller's directory as INIT_CWD.
  return { filePath: resolve(process.env.INIT_CWD ?? "", file), options: { unit, decimalMark } };
}

function previewFile(filePath: string, options: ImportOptions): ImportPreview {
  const sizeRefusal = checkFileSize(statSync(filePath).size);
  if (sizeRefusal) throw new Error(describeReason(sizeRefusal));
  const { table, refusal } = readTable(readFileSync(filePath));
  if (refusal) throw new Error(describeReason(refusal));
  const preview = buildPreview(table, options, []);
  if (preview.question) throw new Error(describeReason(preview.question));
  return preview;
}

function formatReport(preview: ImportPreview): string {
  const { itemRows, skippedRows, totals } = summarizePreview(preview);
  const report = {
    items: itemRows.map(({ item, adjustments }) => ({
      brand: item.brand,
      product: item.product,
      category: item.category,
      weightGrams: item.weightGrams,
      priceCents: item.priceCents,
      notes: item.notes,
      qty: item.qty,
      adjustments: adjustments.length > 0 ? adjustments.map(describeReason) : undefined,
    })),
    skippedRows: skippedRows.map(({ rowNumber, reason }) => ({
      rowNumber,
      reason: describeReason(reason),
    })),
    totals: {
      totalGrams: convertToGrams(totals.totalGrams, "g"),
      wornGrams: convertToGrams(totals.wornGrams, "g"),
      consumableGrams: convertToGrams(totals.consumableGrams, "g"),
      baseGrams: convertToGrams(totals.baseGrams, "g"),
    },
  };
  return JSON.stringify(report, null, 2);
}

try {
  const { filePath, options } = parseArguments();
  console.log(formatReport(previewFile(filePath, options)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
