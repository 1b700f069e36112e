import { buildGearItem } from "@tareline/core/test";
import { previewCsv } from "@test/csvImport";
import { summarizePreview } from "./summarizePreview";

describe("categories", () => {
  it.each([
    ["Toiletries", "Kazoo", "hygiene"],
    ["Hydration", "Kazoo", "water"],
    ["Tech", "Kazoo", "electronics"],
    ["S H E L T E R", "Kazoo", "shelter"],
    ["Clothing worn", "Kazoo", "clothing"],
    ["Worn", "Sun hat", "clothing"],
    ["Consumables", "Sunscreen", "hygiene"],
    ["Food & Water", "Bottle", "water"],
    ["Food & Water", "Couscous", "food"],
    ["", "Stove", "cook"],
    ["Whimsy", "Stove", "other"],
  ])("maps %j with the item %s to %s", (label, name, category) => {
    expect(previewCsv(`category,name,g\n${label},${name},1`).categories).toEqual([category]);
  });

  it("applies the user's override to every spelling of a label", () => {
    const text = "category,name,g\nWhimsy,Kazoo,1\nWHIMSY,Yo-yo,1";
    const [mapping] = previewCsv(text).categoryMappings;
    const categoryOverrides = new Map([[mapping.key, "food"]]);

    expect(previewCsv(text, { categoryOverrides }).categories).toEqual(["food", "food"]);
  });
});

describe("sections", () => {
  it.each([
    ["headings in the name column", "name,g\nSHELTER,\nRidge,900\nNail,9\nKitchen:,\nEmber,70"],
    [
      "headings in the category column",
      "category,name,g\nShelter,,\n,Ridge,900\n,Nail,9\nKitchen,,\n,Ember,70",
    ],
    [
      "headings in an unlabelled column",
      ",name,g\nShelter,,\n,Ridge,900\n,Nail,9\nKitchen,,\n,Ember,70",
    ],
    [
      "a label on each group's first row",
      "category,name,g\nShelter,Ridge,900\n,Nail,9\nKitchen,Ember,70",
    ],
    ["labels in an unlabelled column", ",name,g\nShelter,Ridge,900\n,Nail,9\nKitchen,Ember,70"],
    ["headings with subtotals", "name,g\nShelter,909\nRidge,900\nNail,9\nKitchen,70\nEmber,70"],
    [
      "headings with a formula's zero",
      "name,oz,g\nShelter,,0\nRidge,31.7,900\nNail,0.3,9\nKitchen,,0\nEmber,2.5,70",
    ],
    [
      "a header under each heading",
      "Shelter\nname,g\nRidge,900\nNail,9\nKitchen\nname,g\nEmber,70",
    ],
    [
      "headings in the headers",
      "Shelter,Weight (g)\nRidge,900\nNail,9\nKitchen,Weight (g)\nEmber,70",
    ],
    [
      "a summary block",
      "name,category,g\nRidge,Shelter,900\nNail,Shelter,9\nEmber,Kitchen,70\nShelter,,909\nKitchen,,70",
    ],
  ])("reads %s", (_name, text) => {
    expect(previewCsv(text)).toMatchObject({
      categories: ["shelter", "shelter", "cook"],
      weights: [900, 9, 70],
    });
  });

  it("does not extend a label over items that contradict it", () => {
    expect(previewCsv("name,category,g\nTent,Shelter,900\nStove,,70").categories).toEqual([
      "shelter",
      "cook",
    ]);
  });

  it("does not take an item without a weight for a heading", () => {
    expect(previewCsv("name,g\nTent,900\nMap,\nStove,70").skipCodes).toEqual(["emptyWeight"]);
  });

  it("does not start a section in the middle of a flat list", () => {
    expect(previewCsv("name,g\nTent,900\nWater,\nKazoo,70")).toMatchObject({
      categories: ["shelter", "other"],
      skipCodes: ["emptyWeight"],
    });
  });

  it("skips the rows under a header with another unit", () => {
    expect(previewCsv("name,g\nTent,900\nname,oz\nPot,3").skipCodes).toEqual([
      "repeatedHeader",
      "differentHeader",
    ]);
  });
});

describe("totals rows", () => {
  it.each(["TOTAL:", "Sub-total", "Shelter total", "Base weight (no food)", "Summe"])(
    "skips %s",
    (label) => {
      expect(previewCsv(`name,g\nTent,900\n${label},500`).skipCodes).toEqual(["totalsRow"]);
    },
  );

  it("skips a row that mentions a total and equals the sum above", () => {
    expect(previewCsv("name,g\nTent,900\nPot,80\nTotal for Sam,980").weights).toEqual([900, 80]);
  });

  it("imports and marks a product that mentions a total", () => {
    expect(previewCsv("name,g\nTent,900\nColgate Total,20").adjustmentCodes).toEqual([
      "possibleTotal",
    ]);
  });

  it("keeps an item that is named after its category and equals the rest of it", () => {
    expect(previewCsv("name,category,g\nWater,Water,1000\nDry camp,Water,1000").weights).toEqual([
      1000, 1000,
    ]);
  });

  it("skips the group weights under a total", () => {
    expect(previewCsv("name,g\nTent,900\nBase weight,900\nWorn,50\nFood,700").weights).toEqual([
      900, 700,
    ]);
  });

  it("marks a last row that equals the sum of the others", () => {
    expect(previewCsv("name,g\nTent,900\nPot,80\nEverything,980").adjustmentCodes).toEqual([
      "possibleTotal",
    ]);
  });

  it("does not ask for the unit of a total", () => {
    expect(previewCsv("name,weight\nTent,900 g\nTotal,900").question).toBeNull();
  });
});

it.each(["name,kg\nPot,1\nTent,1,25", "name,kg,notes\nPot,1,\nTent,1,25,"])(
  "skips the row that an unquoted comma shifts in %j",
  (text) => {
    expect(previewCsv(text).skipCodes).toEqual(["extraCells"]);
  },
);

it("matches each closet item to one identical row", () => {
  const closetItem = buildGearItem({ brand: "", product: "Tent", weightGrams: 900 });
  const { rows } = previewCsv("name,g\nTent,950\nTent,900\nTent,900", {}, [closetItem]);

  expect(rows.map((row) => row.status)).toEqual(["ready", "inCloset", "ready"]);
});

it("matches a name that joins brand and product, as in a pack's export", () => {
  const closetItem = buildGearItem({ brand: "Northfell", product: "Tent", weightGrams: 900 });
  const { rows } = previewCsv("name,g\nNorthfell Tent,900", {}, [closetItem]);

  expect(rows).toMatchObject([{ status: "inCloset" }]);
});

it("moves an unchecked row from the totals to the skipped rows", () => {
  expect(summarizePreview(previewCsv("name,g\nTent,900\nPot,80"), new Set([2]))).toMatchObject({
    skippedRows: [{ rowNumber: 2, reason: { code: "unchecked" } }],
    counts: { ready: 1, skipped: 1 },
    totals: { totalGrams: 80 },
  });
});
