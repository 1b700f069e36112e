import { buildCatalogProduct } from "@test/catalog";
import { buildLine } from "@test/packLines";
import { buildLinkedItem, buildTextItem, findSuggestions } from "@test/weightSavings";

/** Returns "excluded", "confirmed", or the criteria that the user must check. */
function getOutcome([suggestion]) {
  return suggestion ? suggestion.unknownCriteria.join() || "confirmed" : "excluded";
}

function compareProducts(currentFields, alternativeFields, { otherLines = [], hikerSex } = {}) {
  const current = buildCatalogProduct({ product: "Alpha", weightGrams: 900, ...currentFields });
  const alternative = buildCatalogProduct({
    product: "Beta",
    weightGrams: 500,
    ...alternativeFields,
  });
  const lines = [buildLine(buildLinkedItem(current)), ...otherLines];
  return getOutcome(findSuggestions(lines, { products: [current, alternative], hikerSex }));
}

function compareItems(current, alternative, lineFields) {
  return getOutcome(
    findSuggestions([buildLine(current, lineFields)], { spareItems: [alternative] }),
  );
}

describe("catalog specs", () => {
  it.each([
    ["tent_2p", "capacityPersons", 2, 2, "confirmed"],
    ["tent_2p", "capacityPersons", 2, 1, "excluded"],
    ["quilt", "temperatureRatingC", -7, -7, "confirmed"],
    ["quilt", "temperatureRatingC", -7, -6, "excluded"],
    ["quilt", "temperatureRatingC", undefined, -7, "temperatureRatingC"],
    ["quilt", "temperatureRatingC", -7, undefined, "temperatureRatingC"],
    ["sleeping_bag", "temperatureRatingC", 0, 2, "excluded"],
    ["sleeping_pad", "rValue", 4.5, 4.5, "confirmed"],
    ["sleeping_pad", "rValue", 4.5, 4.4, "excluded"],
    ["backpack", "volumeL", 50, 45, "confirmed"],
    ["backpack", "volumeL", 50, 44, "excluded"],
    ["pot", "volumeL", 2, 0.55, "excluded"],
    ["bear_canister", "volumeL", 11.5, 10.7, "excluded"],
    ["water_filter", "volumeL", 3, 1, "excluded"],
    ["water_filter", "volumeL", undefined, 1, "confirmed"],
    ["power_bank", "capacityMah", 10000, 10000, "confirmed"],
    ["power_bank", "capacityMah", 10000, 9600, "excluded"],
    ["wall_charger", "outputW", 30, 20, "excluded"],
    ["headlamp", "lumens", 600, 600, "confirmed"],
    ["headlamp", "lumens", 600, 300, "excluded"],
    ["trekking_poles", "weightBasis", "pair", "pair", "confirmed"],
    ["trekking_poles", "weightBasis", "pair", "each", "excluded"],
    ["water_bottle", "weightBasis", "full", "empty", "excluded"],
    ["rain_jacket", "fit", "men", "men", "confirmed"],
    ["rain_jacket", "fit", "women", "men", "excluded"],
    ["rain_jacket", "fit", undefined, "men", "fit"],
    ["rain_jacket", "fit", undefined, "women", "excluded"],
  ])("%s with %s %s against %s: %s", (productType, spec, currentValue, value, expected) => {
    const outcome = compareProducts(
      { productType, specs: { [spec]: currentValue } },
      { productType, specs: { [spec]: value } },
    );

    expect(outcome).toBe(expected);
  });

  it("treats tents of every capacity as one type", () => {
    const outcome = compareProducts(
      { productType: "tent_1p", specs: { capacityPersons: 1 } },
      { productType: "tent_2p", specs: { capacityPersons: 2 } },
    );

    expect(outcome).toBe("confirmed");
  });

  it("offers a women's product to a female hiker", () => {
    const outcome = compareProducts(
      { productType: "rain_jacket" },
      { productType: "rain_jacket", specs: { fit: "women" } },
      { hikerSex: "female" },
    );

    expect(outcome).toBe("fit");
  });

  it.each([
    ["Trekking poles", "confirmed"],
    ["Sunglasses", "trekkingPoles"],
  ])("a non-freestanding tent for a hiker with %s: %s", (name, expected) => {
    const outcome = compareProducts(
      { specs: { capacityPersons: 2 } },
      { specs: { capacityPersons: 2, freestanding: false } },
      { otherLines: [buildLine(buildTextItem(name, 400), { worn: true })] },
    );

    expect(outcome).toBe(expected);
  });

  it("excludes by the specs of the product that a typed-in item names", () => {
    const line = buildLine(buildTextItem("Sleeping pad", 400, { notes: "Tern Glacier" }));
    const pad = { productType: "sleeping_pad", weightGrams: 300 };
    const products = [
      buildCatalogProduct({ ...pad, product: "Glacier", specs: { rValue: 5 } }),
      buildCatalogProduct({ ...pad, product: "Breeze", specs: { rValue: 2 } }),
    ];

    expect(findSuggestions([line], { products })).toEqual([]);
  });
});

describe("text", () => {
  it.each([
    ["Tent", "Tent stakes", "excluded"],
    ["Pack", "Pack liner", "excluded"],
    ["Pot", "Pot lid", "excluded"],
    ["Kazoo", "Kazoo", "excluded"],
    ["Tent 2P", "2-person tent", "confirmed"],
    ["Ridge 2 tent", "Saddle 2 tent", "capacityPersons"],
    ["Ridge 2 tent", "Saddle 1 tent", "excluded"],
    ["Tent 2P, 4-season", "Tent 2P", "excluded"],
    ["Tent 2P with stakes", "Tent 2P", "weightBasis"],
    ["Tent 2P", "Tent 2P (minimum)", "weightBasis"],
    ["Quilt 20°F", "Quilt −7 °C", "confirmed"],
    ["Quilt -7C", "Quilt 7C", "excluded"],
    ["Quilt 20°F", "Quilt", "temperatureRatingC"],
    ["Quilt 20°F, wide", "Quilt 20°F", "size"],
    ["Sleeping pad R4.5", "Sleeping pad, R-value 5", "confirmed"],
    ["Sleeping pad R4.5", "Sleeping pad R4.5, short", "excluded"],
    ["Sleeping pad R4.5", "Sleeping pad 5R", "rValue"],
    ["Sleeping pad R4.5", "Sleeping pad 3R", "excluded"],
    ["Backpack 40 L", "Frameless backpack 40 L", "frame"],
    ["Pot 0,9 L", "Pot 900 ml", "confirmed"],
    ["Pot 2 L", "Pot 550 ml", "excluded"],
    ["Power bank 10,000 mAh", "Power bank 5000mAh", "excluded"],
    ["Trekking poles, pair", "Trekking pole", "unitCount"],
    ["Stove", "Burner", "weightBasis"],
    ["Stove (Jetboil)", "Stove", "excluded"],
    ["Rain jacket, women’s", "Men's rain jacket", "excluded"],
    ["Down jacket", "Puffy", "warmth"],
    ["Beanie", "Cap", "excluded"],
    ["Spoon", "Fork", "excluded"],
  ])("%s against %s: %s", (currentName, name, expected) => {
    expect(compareItems(buildTextItem(currentName, 900), buildTextItem(name, 500))).toBe(expected);
  });

  it.each([
    [10, "excluded"],
    [60, "unitCount"],
  ])("a set of stakes against %i g of stakes: %s", (weightGrams, expected) => {
    expect(compareItems(buildTextItem("Stakes", 120), buildTextItem("Stakes", weightGrams))).toBe(
      expected,
    );
  });

  it("asks whether the closet holds enough units", () => {
    const outcome = compareItems(buildTextItem("Stake", 14), buildTextItem("Peg", 8), { qty: 8 });

    expect(outcome).toBe("ownedQuantity");
  });

  it("ignores a keyword in the brand when the product has one", () => {
    const quilt = buildTextItem("Quilt 20F", 500, { brand: "Hammock Works" });

    expect(compareItems(buildTextItem("Quilt 20F", 900), quilt)).toBe("confirmed");
  });

  it("ignores a keyword that the item's category contradicts", () => {
    const cameraFilter = buildTextItem("Polarizing filter", 20, { category: "electronics" });

    expect(compareItems(buildTextItem("Water filter", 85), cameraFilter)).toBe("excluded");
  });
});
