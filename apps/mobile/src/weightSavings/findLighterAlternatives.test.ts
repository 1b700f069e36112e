import { buildCatalogProduct } from "@test/catalog";
import { buildLine } from "@test/packLines";
import { buildLinkedItem, buildTextItem, findSuggestions } from "@test/weightSavings";
import { formatSpecComparison, formatSuggestionCost } from "./suggestionText";
import { summarizeSavings } from "./summarizeSavings";

const stove = buildTextItem("Steel stove", 100);
const lightStove = buildTextItem("Titanium stove", 60);
const catalogStove = buildCatalogProduct({
  product: "Ember",
  productType: "stove",
  weightGrams: 30,
});

function listNames(suggestions) {
  return suggestions.map(({ source, alternative }) => `${source}: ${alternative.record.product}`);
}

describe("findLighterAlternatives", () => {
  it("returns the lightest alternative of each source", () => {
    const spareItems = [
      buildTextItem("Old stove", 80),
      lightStove,
      buildTextItem("Micro stove", 40, { isWishlist: true }),
    ];

    const suggestions = findSuggestions([buildLine(stove)], {
      spareItems,
      products: [catalogStove],
    });

    expect(listNames(suggestions)).toEqual([
      "closet: Titanium stove",
      "wishlist: Micro stove",
      "catalog: Ember",
    ]);
  });

  it("prefers a confirmed alternative to a lighter unconfirmed one", () => {
    const spareItems = [buildTextItem("Summer quilt", 300), buildTextItem("Down quilt 20F", 600)];

    const suggestions = findSuggestions([buildLine(buildTextItem("Quilt 20F", 800))], {
      spareItems,
    });

    expect(listNames(suggestions)).toEqual(["closet: Down quilt 20F"]);
  });

  it.each([
    ["known", "Scree", { volumeL: 50 }],
    ["inferred", "Scree 50", {}],
  ])(
    "prefers a product with a sufficient %s volume to a lighter one without a volume",
    (_description, product, specs) => {
      const products = [
        buildCatalogProduct({ productType: "backpack", weightGrams: 400, product: "Wisp" }),
        buildCatalogProduct({ productType: "backpack", weightGrams: 800, product, specs }),
      ];

      const suggestions = findSuggestions([buildLine(buildTextItem("Backpack 50", 1500))], {
        products,
      });

      expect(listNames(suggestions)).toEqual([`catalog: ${product}`]);
    },
  );

  it.each([
    ["every unit of a line", { qty: 3 }, [120]],
    ["only the units that are not worn", { qty: 3, worn: true, wornQty: 1 }, [80]],
    ["nothing of a worn line", { worn: true }, []],
    ["nothing of a consumable line", { consumable: true }, []],
  ])("counts %s", (_description, lineFields, expectedGrams) => {
    const suggestions = findSuggestions([buildLine(stove, lineFields)], {
      spareItems: [lightStove],
    });

    expect(suggestions.map(({ savedGrams }) => savedGrams)).toEqual(expectedGrams);
  });

  it.each([
    [90, 1],
    [91, 0],
    [0, 0],
  ])("replaces 100 g with %i g in %i suggestions", (weightGrams, expectedCount) => {
    const spareItems = [buildTextItem("Stove", weightGrams)];

    expect(findSuggestions([buildLine(stove)], { spareItems })).toHaveLength(expectedCount);
  });

  it.each([
    ["Lighter", "first_aid"],
    ["Trekking umbrella", "first_aid"],
    ["First aid kit", "other"],
    ["Energy bar", "food"],
  ])("skips %s in category %s", (name, category) => {
    const line = buildLine(buildTextItem(name, 200, { category }));

    expect(findSuggestions([line], { spareItems: [buildTextItem(name, 50)] })).toEqual([]);
  });

  it("skips an item that is already in the pack", () => {
    expect(findSuggestions([buildLine(stove), buildLine(lightStove)])).toEqual([]);
  });

  it("skips an unverified product", () => {
    const products = [{ ...catalogStove, verified: false }];

    expect(findSuggestions([buildLine(stove)], { products })).toEqual([]);
  });

  it("lists an owned product under the closet only", () => {
    const suggestions = findSuggestions([buildLine(stove)], {
      spareItems: [buildLinkedItem(catalogStove)],
      products: [catalogStove],
    });

    expect(listNames(suggestions)).toEqual(["closet: Ember"]);
  });

  it("skips the catalog's listing of a typed-in item", () => {
    const line = buildLine(buildTextItem("Stove", 45, { notes: "Tern Ember" }));

    expect(findSuggestions([line], { products: [catalogStove] })).toEqual([]);
  });

  it("assigns one alternative only to the heavier of two lines", () => {
    const lines = [buildLine(stove), buildLine(buildTextItem("Group stove", 150))];

    expect(findSuggestions(lines, { spareItems: [lightStove] })).toMatchObject([
      { savedGrams: 90 },
    ]);
  });
});

describe("summarizeSavings", () => {
  it("counts a line once, with its largest saving", () => {
    const suggestions = findSuggestions([buildLine(stove)], {
      spareItems: [lightStove],
      products: [catalogStove],
    });

    expect(summarizeSavings(suggestions)).toEqual({
      confirmedGrams: 70,
      ownedGrams: 40,
      unconfirmedGrams: 0,
    });
  });

  it("keeps an unconfirmed saving out of the headline", () => {
    const suggestions = findSuggestions([buildLine(buildTextItem("Quilt", 800))], {
      spareItems: [buildTextItem("Summer quilt", 300)],
    });

    expect(summarizeSavings(suggestions)).toEqual({
      confirmedGrams: 0,
      ownedGrams: 0,
      unconfirmedGrams: 500,
    });
  });
});

describe("suggestion text", () => {
  it.each([
    ["metric", "$70 · $0.50 per gram saved"],
    ["imperial", "$70 · $14.17 per ounce saved"],
  ])("prices every unit of a line in %s units", (unitSystem, expectedText) => {
    const products = [{ ...catalogStove, priceCents: 3500, currency: "USD" }];
    const [suggestion] = findSuggestions([buildLine(stove, { qty: 2 })], { products });

    expect(formatSuggestionCost(suggestion, unitSystem)).toBe(expectedText);
  });

  it.each(["Halo (20°F)", "Halo"])("shows the −7 °C rating of %s as 20 °F", (name) => {
    const product = buildCatalogProduct({
      product: name,
      productType: "quilt",
      specs: { temperatureRatingC: -7 },
    });
    const [suggestion] = findSuggestions([buildLine(buildTextItem("Quilt 20F", 1000))], {
      products: [product],
    });

    expect(formatSpecComparison(suggestion, "imperial")).toBe("Both 20 °F");
  });
});
