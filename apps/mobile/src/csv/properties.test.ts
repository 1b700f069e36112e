import { CATEGORIES, calculatePackTotals, RANGES } from "@tareline/core";
import { TIMESTAMPS } from "@tareline/core/test";
import { importCsv, previewCsv } from "@test/csvImport";
import fc from "fast-check";
import Papa from "papaparse";
import { syncRecordSchema } from "../../../api/src/schemas/records";
import { buildClosetCsv } from "./export/closetCsv";
import { buildLighterPackCsv } from "./export/lighterPackCsv";
import { CLOSET_HEADERS, LIGHTERPACK_HEADERS } from "./formats";

fc.configureGlobal({ seed: 20270701, numRuns: 300 });

const fragment = fc.oneof(
  fc.constantFrom(...",;\t\n\"'=+-@ .", "Total", "Shelter", "Weight", "g", "1", "1,200"),
  fc.string({ unit: "grapheme", maxLength: 3 }),
);
const name = fc.string({ unit: fragment, maxLength: 6 }).map((text) => text.trim());

const gearItem = fc
  .record({
    brand: name,
    product: name,
    category: fc.constantFrom(...CATEGORIES),
    weightGrams: fc.nat(RANGES.weightGrams.max * 1000).map((milligrams) => milligrams / 1000),
    priceCents: fc.option(fc.integer(RANGES.priceCents)),
    currency: fc.constantFrom("USD", "EUR", "ZAR"),
    isWishlist: fc.boolean(),
    isConsumableDefault: fc.boolean(),
  })
  .filter((item) => item.brand !== "" || item.product !== "");

const lineFields = fc.record({
  notes: fc.option(name),
  qty: fc.integer(RANGES.qty),
  worn: fc.boolean(),
  wornQty: fc.option(fc.integer({ min: 1, max: 3 })),
  consumable: fc.boolean(),
});
const packLine = fc
  .tuple(gearItem, lineFields)
  .map(([item, line]) => ({ ...item, ...line, gearItem: item }));

const header = fc.constantFrom(
  CLOSET_HEADERS,
  LIGHTERPACK_HEADERS,
  ["name", "g", "qty", "worn", "price", "currency"],
  ["item", "lb", "oz", "category"],
);
const cell = fc.oneof(
  name,
  fc.nat(120).map(String),
  fc.double().map(String),
  fc.constantFrom("", "x", "2.5", "3 oz", "$5", "long ".repeat(500)),
);
const cellRows = fc.array(fc.array(cell, { minLength: 2, maxLength: 10 }), { minLength: 1 });

it("imports an exported closet unchanged", () => {
  fc.assert(
    fc.property(fc.array(gearItem, { minLength: 1 }), (items) => {
      expect(importCsv(buildClosetCsv(items))).toMatchObject(items);
    }),
  );
});

it("imports an exported pack with the same totals", () => {
  fc.assert(
    fc.property(fc.array(packLine, { minLength: 1 }), (lines) => {
      const { totals } = previewCsv(buildLighterPackCsv(lines));
      for (const [key, grams] of Object.entries(calculatePackTotals(lines))) {
        expect(totals[key]).toBeCloseTo(grams, 3);
      }
    }),
  );
});

it("answers any content with a refusal, a question or rows", () => {
  const text = fc.string({ unit: fragment, size: "medium" });
  const textWithHeader = fc.tuple(header, text).map(([cells, body]) => `${cells.join()}\n${body}`);
  fc.assert(
    fc.property(fc.oneof(text, textWithHeader, fc.uint8Array()), (content) => {
      const { refusal, question, rows } = previewCsv(content);
      expect(refusal ?? question ?? rows[0]).toBeDefined();
    }),
  );
});

it("reports every data row that is not blank exactly once", () => {
  fc.assert(
    fc.property(header, cellRows, (headerCells, dataRows) => {
      const text = Papa.unparse([headerCells, ...dataRows]);
      const { rows = [] } = previewCsv(text, { unit: "g", decimalMark: "." });
      const expectedNumbers = dataRows.flatMap((cells, index) =>
        cells.some(Boolean) ? [index + 2] : [],
      );
      expect(rows.map((row) => row.rowNumber)).toEqual(expectedNumbers);
    }),
  );
});

it("builds only drafts that the server accepts", () => {
  fc.assert(
    fc.property(header, cellRows, cell, (headerCells, dataRows, fileName) => {
      const text = Papa.unparse([
        headerCells,
        ...dataRows.map((cells) => cells.slice(0, headerCells.length)),
      ]);
      for (const draft of importCsv(text, { shouldCreatePack: true, fileName })) {
        const record = { ...draft, updatedAt: TIMESTAMPS.initial };
        expect(syncRecordSchema.parse(record)).toEqual(record);
      }
    }),
  );
});
