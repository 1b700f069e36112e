import { readFileSync } from "node:fs";
import { join } from "node:path";
import { buildDrafts } from "@/csv/import/buildDrafts";
import { buildPreview } from "@/csv/import/buildPreview";
import { readTable } from "@/csv/import/readTable";
import { summarizePreview } from "@/csv/import/summarizePreview";

export const FIXTURE_DIRECTORY = join(__dirname, "fixtures/import");

export function readFixture(fileName) {
  return readFileSync(join(FIXTURE_DIRECTORY, fileName));
}

/** Runs the import steps on `content` (text or bytes), and returns the results of them all. */
export function previewCsv(content, options = {}, closetItems = []) {
  const { table, refusal } = readTable(Buffer.from(content));
  if (refusal) return { refusal };
  const preview = buildPreview(table, options, closetItems);
  const summary = summarizePreview(preview);
  return {
    ...preview,
    ...summary,
    table,
    items: summary.itemRows.map((row) => row.item),
    weights: summary.itemRows.map((row) => row.item.weightGrams),
    categories: summary.itemRows.map((row) => row.item.category),
    skipCodes: summary.skippedRows.map((row) => row.reason.code),
    adjustmentCodes: summary.itemRows.flatMap((row) => row.adjustments.map(({ code }) => code)),
  };
}

export function importCsv(content, { closetItems = [], ...draftOptions } = {}) {
  return buildDrafts(previewCsv(content, {}, closetItems).itemRows ?? [], {
    generateId: () => crypto.randomUUID(),
    todayDate: "2027-07-01",
    defaultCurrency: "USD",
    fileName: "gear.csv",
    shouldCreatePack: false,
    ...draftOptions,
  });
}
