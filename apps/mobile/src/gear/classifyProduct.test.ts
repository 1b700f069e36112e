import { classifyProduct } from "./classifyProduct";
import { PRODUCT_KEYWORDS } from "./productKeywords";
import { splitList } from "./words";

it.each([
  ["Solo tent", "tent", "shelter"],
  ["Tent with stakes", "tent", "shelter"],
  ["Durston X-Mid Pro 1", "tent", "shelter"],
  ["Zpacks Arc Haul Ultra 60", "backpack", "pack"],
  ["Down quilt −6 °C", "quilt", "sleep"],
  ["Sleeping bag (20°F)", "sleeping_bag", "sleep"],
  ["Löffel", "utensil", "cook"],
  ["Battery pack", "power_bank", "electronics"],
  ["TREKKING POLES", "trekking_poles", "other"],
])("classifies %s as %s", (name, productType, category) => {
  expect(classifyProduct(name)).toEqual({ productType, category });
});

it.each([
  ["Tent stakes", "tent_stake", "shelter"],
  ["Pack liner", "pack_liner", "pack"],
  ["Pot lid", null, "cook"],
  ["Stake bag", null, "shelter"],
  ["Tent poles", null, "shelter"],
  ["Pillow case", null, "sleep"],
  ["Sleeping bag liner", null, "sleep"],
  ["Pot scraper", null, "cook"],
  ["Scraper (pot)", null, "cook"],
  ["Bottle cap", null, "water"],
  ["Lens cap", null, "electronics"],
  ["Tent (poles only)", null, "shelter"],
  ["Tent + stakes", null, "shelter"],
  ["Headlamp batteries", null, "electronics"],
])("does not take %s for the product that it belongs to", (name, productType, category) => {
  expect(classifyProduct(name)).toEqual({ productType, category });
});

it.each(["Kazoo", "Potato", "Stuff sack for quilt", "AAA 4-pack", ""])(
  "has no class for %j",
  (name) => {
    expect(classifyProduct(name)).toBeNull();
  },
);

it("reads the notes where the name has no keyword", () => {
  expect(classifyProduct("Ridge 2", "Tent\nSeam sealed")?.productType).toBe("tent");
});

it("ignores the notes of an accessory", () => {
  expect(classifyProduct("Stuff sack", "Tent")).toBeNull();
});

it("classifies every keyword as its own row states", () => {
  for (const [keywords, productType, category] of PRODUCT_KEYWORDS) {
    for (const keyword of splitList(keywords)) {
      expect([keyword, classifyProduct(keyword)]).toEqual([
        keyword,
        category && { productType, category },
      ]);
    }
  }
});
