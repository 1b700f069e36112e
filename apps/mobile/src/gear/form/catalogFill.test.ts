import { buildGearItem } from "@tareline/core/test";
import { buildCatalogProduct } from "@test/catalog";
import { toGearItemFields } from "@/catalog/catalogGear";
import { applyFill, isDifferentProduct } from "./catalogFill";
import { toGearItemInputs } from "./gearItemSchema";

const TENT = toGearItemFields(buildCatalogProduct({ priceCents: 54_900, currency: "USD" }));

describe("applyFill", () => {
  function fillWithTent(fields, previousFill = null) {
    const inputs = toGearItemInputs(buildGearItem(fields), "metric");
    return applyFill({ inputs, fill: TENT, previousFill, unitSystem: "metric" });
  }

  it("fills an empty price", () => {
    expect(fillWithTent({})).toMatchObject({ priceCents: "549.00", currency: "USD" });
  });

  it("keeps the user's price", () => {
    const inputs = fillWithTent({ priceCents: 40_000, currency: "EUR" });

    expect(inputs).toMatchObject({ priceCents: "400.00", currency: "EUR" });
  });

  it("keeps the user's switches", () => {
    const switches = { isWishlist: true, isConsumableDefault: true };

    expect(fillWithTent(switches)).toMatchObject(switches);
  });

  it("replaces the values of a previous fill", () => {
    const meal = toGearItemFields(buildCatalogProduct({ category: "food", priceCents: 1200 }));

    expect(fillWithTent(meal, meal)).toEqual(toGearItemInputs(TENT, "metric"));
  });
});

describe("isDifferentProduct", () => {
  const linkedInputs = toGearItemInputs(TENT, "metric");

  it.each([
    [true, { brand: "Emberware", product: "Stove" }],
    [true, { product: "Cirrus 3", weightGrams: "1300" }],
    [true, { product: "Halo", category: "sleep" }],
    [false, { product: "My tent" }],
    [false, { weightGrams: "934" }],
    [false, { brand: "TERN", product: "Cirrus 2 with stakes", weightGrams: "980" }],
  ])("is %s after the edit %j", (expectedResult, changes) => {
    expect(isDifferentProduct({ ...linkedInputs, ...changes }, linkedInputs)).toBe(expectedResult);
  });
});
