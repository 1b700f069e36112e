import { previewCsv } from "@test/csvImport";

describe("weights", () => {
  it.each([
    [
      "the cell's unit, then the column's, then the header's",
      "name,Weight (g),unit\nA,1 lb,kg\nB,1,kg\nC,1,",
      [453.592, 1000, 1],
    ],
    ["grams in preference to ounces", "name,oz,g\nTent,31.7,900\nPot,2,", [900, 56.699]],
    ["ounces beside a formula's zero", "name,oz,g\nPot,2,0", [56.699]],
    ["pounds and ounces as two parts", "name,lb,oz\nTent,2,4\nPot,,2", [1020.582, 56.699]],
    ["pounds and ounces as two parts above a sum", "name,lb,oz\nTent,2,4\nTotal,2,20", [1020.582]],
    ["pounds and ounces as one weight twice", "name,lb,oz\nTent,2.25,36", [1020.582]],
    ["units in a second header row", "Item,Weight,\n,oz,g\nTent,31.7,900", [900]],
    ["scientific notation", "name,kg\nPill,5.00E-04", [0.5]],
    ["kilograms and grams as two parts", "name,kg,g\nTent,1,250", [1250]],
    ["the header's unit beside count units", "name,g,unit\nSocks,50,pair", [50]],
    ["grouped digits", "name;g\nA;1 200\nB;1'200", [1200, 1200]],
    ["a point in a comma-separated file", 'name,g\nA,"1,200"\nB,1.200', [1200, 1.2]],
    ["the decimal mark that a price settles", "name;kg;price\nA;1,200;9,95", [1200]],
  ])("reads %s", (_name, text, weights) => {
    expect(previewCsv(text)).toMatchObject({ weights, adjustmentCodes: [] });
  });

  it.each(["name;g\nA;1,200", "name;g\nA;1,200\nB;1,5\nC;2.5"])(
    "asks for the decimal mark of %j",
    (text) => {
      expect(previewCsv(text).question).toEqual({
        code: "ambiguousDecimalMark",
        rowNumber: 2,
        text: "1,200",
      });
    },
  );

  it("applies the chosen decimal mark", () => {
    expect(previewCsv("name;g\nA;1.200", { decimalMark: "," }).weights).toEqual([1200]);
  });

  it.each([
    ["10-12,g", "unreadableWeight"],
    ["1.2.3,g", "unreadableWeight"],
    ["#REF!,g", "unreadableWeight"],
    ["−3,g", "negativeWeight"],
    ["3,stone", "unknownUnit"],
  ])("skips %s as %s", (cells, code) => {
    expect(previewCsv(`name,weight,unit\nPot,${cells}`).skipCodes).toEqual([code]);
  });

  it.each(["name,g,oz\nPot,80,9.5", "name,g,Total (g)\nStake,9,72"])(
    "reports the conflicting weights of %j",
    (text) => {
      expect(previewCsv(text).adjustmentCodes).toEqual(["weightMismatch"]);
    },
  );
});

describe("quantities", () => {
  it.each([
    ["name,qty,Total weight (g),Weight (g)\nStake,8,72,9", 8, 9, []],
    ["name,qty,Total weight (g)\nStake,8,72", 8, 9, ["lineWeightDivided"]],
    ["name,qty,g\nStake,8x,9", 8, 9, []],
    ["name,qty,g\nPill,100,0.5", 1, 50, ["qtyMerged"]],
    ["name,qty,g\nStake,some,9", 1, 9, ["unreadableQty"]],
  ])("reads %j as %d of %d g", (text, qty, weightGrams, adjustmentCodes) => {
    expect(previewCsv(text)).toMatchObject({ items: [{ qty, weightGrams }], adjustmentCodes });
  });

  it("skips a merged line that is too heavy", () => {
    expect(previewCsv("name,qty,g\nMeal,100,600").skipCodes).toEqual(["weightTooLarge"]);
  });
});

describe("prices", () => {
  it.each([
    ["£160.00", 16_000, "GBP"],
    ["45,- €", 4500, "EUR"],
    ["$20 CAD", 2000, "CAD"],
    ["CHF 1'200.50", 120_050, "CHF"],
    ["Fr. 12.50", 1250, "CHF"],
    ["Fr.12", 1200, "CHF"],
    ["1.2495E+03", 124_950, "EUR"],
    ["19.99", 1999, "EUR"],
  ])("reads %s under a header in euros", (text, priceCents, currency) => {
    expect(previewCsv(`name;g;Price (€)\nPot;80;${text}`).items).toMatchObject([
      { priceCents, currency },
    ]);
  });

  it.each([
    ["2 for $5", "unreadablePrice"],
    ["1.2k", "unreadablePrice"],
    ["-5", "priceOutOfRange"],
    ["100001", "priceOutOfRange"],
  ])("leaves the price %s empty", (text, code) => {
    expect(previewCsv(`name,g,price\nPot,80,${text}`)).toMatchObject({
      items: [{ priceCents: null }],
      adjustmentCodes: [code],
    });
  });
});

describe("flags", () => {
  it.each(["Worn", "YES", "true", "x", "1"])("wears the whole line for %s", (text) => {
    expect(previewCsv(`name,g,qty,worn\nPole,250,2,${text}`).totals.wornGrams).toBe(500);
  });

  it.each(["", "no", "FALSE", "0"])("reads %j as false", (text) => {
    expect(previewCsv(`name,g,worn\nHat,50,${text}`).rows).toMatchObject([
      { status: "ready", item: { worn: false } },
    ]);
  });

  it("reports an unknown value", () => {
    expect(previewCsv("name,g,worn\nHat,50,maybe").adjustmentCodes).toEqual(["unreadableFlag"]);
  });

  it("prefers worn to consumable", () => {
    expect(previewCsv("name,g,worn,consumable\nHat,50,x,x").items).toMatchObject([
      { worn: true, consumable: false },
    ]);
  });

  it("reads Packstack's worn column as a count", () => {
    const header = "name,manufacturer,product,category,weight,unit,quantity,worn";

    expect(previewCsv(`${header}\nSocks,,,Clothing,50,g,3,1`).totals.wornGrams).toBe(50);
  });
});

describe("names", () => {
  it("shortens a long name between characters, and keeps it in the notes", () => {
    const name = `${"a".repeat(79)}🏔`;

    expect(previewCsv(`name,g\n${name},1`)).toMatchObject({
      items: [{ product: "a".repeat(79), notes: name }],
      adjustmentCodes: ["nameShortened"],
    });
  });

  it("puts links last in the notes", () => {
    const { items } = previewCsv("url,name,g,notes\nhttps://example.com,Pot,80,Dented");

    expect(items[0].notes).toBe("Dented\nhttps://example.com");
  });

  it("reports notes that are cut off", () => {
    expect(previewCsv(`name,g,notes\nPot,80,${"a".repeat(2001)}`).adjustmentCodes).toEqual([
      "notesShortened",
    ]);
  });
});
