import { buildGearItem } from "@tareline/core/test";
import { filterGearItems, sortByGearName } from "./gearFilter";

describe("filterGearItems", () => {
  it("ignores hyphens and apostrophes", () => {
    const jacket = buildGearItem({ brand: "Arc'teryx", product: "X-Shell" });
    const filter = { query: "arc’teryx xshell", isWishlist: false, category: null };

    expect(filterGearItems([jacket, buildGearItem()], filter)).toEqual([jacket]);
  });

  it("matches words in any order across product, brand and notes", () => {
    const tent = buildGearItem({ brand: "Durston", product: "Tent", notes: "X-Mid Pro" });
    const filter = { query: "pro durston tent", isWishlist: false, category: null };

    expect(filterGearItems([tent, buildGearItem()], filter)).toEqual([tent]);
  });
});

describe("sortByGearName", () => {
  it("ignores case and accents", () => {
    const items = ["Zelt", "Écran", "bivy"].map((product) => buildGearItem({ product }));

    const sortedItems = sortByGearName(items, (item) => item);

    expect(sortedItems.map((item) => item.product)).toEqual(["bivy", "Écran", "Zelt"]);
  });
});
