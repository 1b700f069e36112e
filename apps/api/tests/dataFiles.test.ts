import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { buildCatalogTable } from "../src/services/seed/catalogFile";
import { parseCsvTable } from "../src/services/seed/csvTable";
import { buildTrailTable } from "../src/services/seed/trailFile";

const catalogTable = buildCatalogTable(["maker"]);
const trailTable = buildTrailTable(["survey"]);

const PRODUCT_ROW = {
  brand: "Northfell",
  product: "Ridge 2",
  category: "shelter",
  product_type: "tent_2p",
  weight_g: "1200",
  price: "19.99",
  currency: "USD",
  specs: "",
  verified: "true",
  source_ids: "maker",
  manufacturer_url: "",
};
const TRAIL_ROW = {
  name: "Granite Basin Trail",
  aliases: "",
  region: "",
  country: "NA",
  distance_km: "66.5",
  elevation_gain_m: "",
  terrain: "trail",
  temp_min_c: "0|0|0|0|0|0|0|0|0|0|0|0",
  temp_max_c: "9|9|9|9|9|9|9|9|9|9|9|9",
  source_ids: "survey|model:terrain",
};

function parseProducts(...rowOverrides) {
  const rows = rowOverrides.map((overrides) => ({ ...PRODUCT_ROW, ...overrides }));
  return parseCsvTable(catalogTable, Papa.unparse(rows));
}

function parseTrails(...rowOverrides) {
  const rows = rowOverrides.map((overrides) => ({ ...TRAIL_ROW, ...overrides }));
  return parseCsvTable(trailTable, Papa.unparse(rows));
}

describe("a data file", () => {
  const validText = Papa.unparse([PRODUCT_ROW]);

  it("can have a byte order mark and blank rows", () => {
    expect(parseCsvTable(catalogTable, `\uFEFF${validText}\r\n\r\n,,\r\n`)).toHaveLength(1);
  });

  it.for([
    ["row 1: The header is missing", ""],
    ["row 4: Expected 11 cells, received 2", `${validText}\r\n\r\nTern,Cirrus`],
    ["row 3: Quoted field unterminated", `${validText}\r\nTern,"Cirrus`],
  ])("is rejected with: %s", ([expectedMessage, text]) => {
    expect(() => parseCsvTable(catalogTable, text)).toThrow(expectedMessage);
  });

  it("has all of its invalid rows reported", () => {
    expect(() => parseProducts({ brand: "" }, {}, { weight_g: "" })).toThrow(
      /row 2: brand.*\n.*row 4: weight_g/,
    );
  });
});

describe("catalog-products.csv", () => {
  it("converts a price to cents", () => {
    expect(parseProducts({ price: "19.99" })[0].priceCents).toBe(1999);
  });

  it.for([
    ["weight_g", "12 oz"],
    ["weight_g", "50001"],
    ["category", "tents"],
    ["currency", ""],
    ["specs", "{"],
    ["specs", '{"doors":2}'],
    ["source_ids", "unlisted"],
    ["manufacturer_url", "javascript:void(0)"],
  ])("rejects the %s %j", ([column, value]) => {
    expect(() => parseProducts({ [column]: value })).toThrow(
      `catalog-products.csv row 2: ${column}`,
    );
  });

  it("rejects a duplicate product", () => {
    expect(() => parseProducts({}, { brand: "NORTHFELL" })).toThrow(
      'row 3: "northfell / ridge 2" duplicates row 2',
    );
  });
});

describe("trails.csv", () => {
  it.for([
    ["survey|flag:temp-low-confidence", true],
    ["survey|flag:gain-uncertain", true],
    ["survey|model:elevation", false],
  ])("maps the source_ids %s to isRoughEstimate %s", ([sourceIds, expected]) => {
    expect(parseTrails({ source_ids: sourceIds })[0].isRoughEstimate).toBe(expected);
  });

  it("treats a distance that a trip cannot store as unknown", () => {
    expect(parseTrails({ distance_km: "12513" })[0].distanceKm).toBeNull();
  });

  it("replaces a name that a trip cannot store with an alias", () => {
    expect(parseTrails({ name: "a".repeat(81), aliases: "Basin" })[0].name).toBe("Basin");
  });

  it.for([
    ["name", "a".repeat(81)],
    ["distance_km", "-1"],
    ["temp_min_c", "0|0|0"],
    ["temp_min_c", "0|0|0|0|0|0|0|0|0|0|0|10"],
    ["temp_max_c", "9|9|9|9|9|9|9|9|9|9|9|61"],
    ["source_ids", "flag:unlisted"],
  ])("rejects the %s %j", ([column, value]) => {
    expect(() => parseTrails({ [column]: value })).toThrow(`trails.csv row 2: ${column}`);
  });

  it("rejects an alias that names another trail", () => {
    expect(() =>
      parseTrails({}, { name: "Basin Loop", aliases: "the granite-basin trail" }),
    ).toThrow("duplicates row 2");
  });
});
