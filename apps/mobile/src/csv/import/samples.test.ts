import { previewCsv, readFixture } from "@test/csvImport";
import Papa from "papaparse";
import { describeReason } from "./describeReason";

function previewSample(fileName, options = {}) {
  return previewCsv(readFixture(fileName), options);
}

function expectWithinOneGram(actualGrams, expectedGrams) {
  expect(Math.abs(actualGrams - expectedGrams)).toBeLessThanOrEqual(1);
}

function mapCells(rows, transform) {
  return rows.map((cells) => cells.map(transform));
}

const VARIANTS = {
  "with semicolons": (rows) => Papa.unparse(rows, { delimiter: ";" }),
  "with tabs and CR line ends": (rows) => Papa.unparse(rows, { delimiter: "\t", newline: "\r" }),
  "with a space before quoted cells": (rows) =>
    Papa.unparse(rows, { delimiter: ", ", quotes: true }),
  "with a sep= line": (rows) => `sep=;\r\n${Papa.unparse(rows, { delimiter: ";" })}`,
  "in capitals": (rows) => Papa.unparse(rows).toUpperCase(),
  "with padded cells": (rows) => Papa.unparse(mapCells(rows, (cell) => ` ${cell}\u00a0`)),
  "with title rows": (rows) => `My gear, 2027\nBase weight,4.5 kg\n\n${Papa.unparse(rows)}`,
  "with empty rows": (rows) => Papa.unparse(rows.flatMap((cells) => [cells, ["", ""]])),
  "with reversed columns": (rows) => Papa.unparse(rows.map((cells) => [...cells].reverse())),
  "with decomposed accents": (rows) => Papa.unparse(rows).normalize("NFD"),
  "with decimal commas": (rows) =>
    Papa.unparse(mapCells(rows, (cell) => cell.replace(/^(\d+)\.(\d+)$/, "$1,$2"))),
};

describe.each([
  ["lighterpack-45-items.csv", 45, 0, 11_560],
  ["lighterpack-quoting.csv", 6, 0, 1188],
  ["lighterpack-quantities.csv", 13, 1, 4787],
  ["ten-rows-two-unreadable.csv", 8, 2, 3200],
  ["semicolon-title-decimal-comma.csv", 3, 1, 2107],
  ["tab-units-in-cells.tsv", 4, 2, 2401],
  ["packstack-closet.csv", 3, 0, 1443],
  ["tareline-export.csv", 3, 0, 216],
])("%s", (fileName, itemCount, skippedCount, totalGrams) => {
  it(`has ${itemCount} items, ${skippedCount} skipped rows and ${totalGrams} g`, () => {
    const { items, skippedRows, totals } = previewSample(fileName);

    expect([items.length, skippedRows.length]).toEqual([itemCount, skippedCount]);
    expectWithinOneGram(totals.totalGrams, totalGrams);
  });

  it.each(Object.entries(VARIANTS))("reads the same %s", (_name, formatRows) => {
    const { data } = Papa.parse(readFixture(fileName).toString(), { skipEmptyLines: true });
    const { weights, categories, skipCodes, totals } = previewSample(fileName);

    expect(previewCsv(formatRows(data))).toMatchObject({ weights, categories, skipCodes, totals });
  });
});

it.each([
  ["lighterpack-45-items.csv", 1152, 5042, 5366],
  ["lighterpack-quoting.csv", 35, 75, 1078],
  ["lighterpack-quantities.csv", 386, 1772, 2629],
])("gives LighterPack's weights for %s", (fileName, wornGrams, consumableGrams, baseGrams) => {
  const { totals } = previewSample(fileName);

  expectWithinOneGram(totals.wornGrams, wornGrams);
  expectWithinOneGram(totals.consumableGrams, consumableGrams);
  expectWithinOneGram(totals.baseGrams, baseGrams);
});

it("keeps quotes, line breaks and accents", () => {
  expect(previewSample("lighterpack-quoting.csv").items).toMatchObject([
    {
      product: 'Tente "Étoile", 2 places',
      notes: 'Double toit, 52" de large\nhttps://example.com/t?a=1,2&b=é',
    },
    { product: 'Stakes 6"', notes: 'Line one\nLine two, with "quotes"' },
    { product: "Löffel; groß" },
    { product: "Café, piñón & jalapeño" },
    { product: "手ぬぐい 🏔" },
    { product: "Padded name" },
  ]);
});

it.each([
  ["lighterpack-quoting.csv", [124_950, 200, 990, 125, null, null]],
  ["semicolon-title-decimal-comma.csv", [124_950, 32_000, null]],
  ["tab-units-in-cells.tsv", [29_995, 16_000, null, null]],
  ["tareline-export.csv", [4500, null, 0]],
])("reads the prices of %s", (fileName, expectedCents) => {
  expect(previewSample(fileName).items.map((item) => item.priceCents)).toEqual(expectedCents);
});

it.each([
  ["packstack-closet.csv", ["Ridge 2", "Fuel", "Spark"]],
  ["tareline-export.csv", ["+10 °C liner", "=1+1", ""]],
])("reads the products of %s", (fileName, expectedProducts) => {
  expect(previewSample(fileName).items.map((item) => item.product)).toEqual(expectedProducts);
});

it.each([
  ["ten-rows-two-unreadable.csv", ["4: Can’t read the weight “light”", "9: The weight is empty"]],
  ["semicolon-title-decimal-comma.csv", ["8: A total, not an item"]],
  [
    "tab-units-in-cells.tsv",
    ["6: The weight “51 kg” is over 50 kg (110 lb)", "7: The weight “-3 g” is below zero"],
  ],
])("reports the skipped rows of %s", (fileName, expectedReports) => {
  const { skippedRows } = previewSample(fileName);

  expect(skippedRows.map((row) => `${row.rowNumber}: ${describeReason(row.reason)}`)).toEqual(
    expectedReports,
  );
});

it("turns 1.5 units of water into one item", () => {
  expect(previewSample("lighterpack-quantities.csv").rows[8]).toMatchObject({
    status: "adjusted",
    item: { product: "Water", qty: 1, weightGrams: 1500 },
  });
});

it("maps mixed, known and unknown categories", () => {
  expect(previewSample("ten-rows-two-unreadable.csv").categories.join(" ")).toBe(
    "shelter sleep pack cook cook sleep clothing other",
  );
});

it("reads Packstack's consumable flags", () => {
  const { items } = previewSample("packstack-closet.csv");

  expect(items.map((item) => item.consumable)).toEqual([false, true, false]);
});

it("asks for the unit where the file names none", () => {
  expect(previewSample("no-unit.csv").question).toEqual({
    code: "missingUnit",
    rowNumber: 2,
    text: "32",
  });
});

it("applies the chosen unit", () => {
  expect(previewSample("no-unit.csv", { unit: "oz" }).weights).toEqual([907.184, 14.175, 581.165]);
});

it("refuses broken quoting with its line number", () => {
  expect(previewSample("broken-quoting.csv").refusal).toEqual({
    code: "brokenQuoting",
    lineNumber: 3,
  });
});

it("refuses another encoding", () => {
  expect(describeReason(previewSample("windows-1252.csv").refusal)).toBe(
    "Save the file as CSV UTF-8 and try again",
  );
});
