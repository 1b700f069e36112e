import { buildCatalogProduct } from "@test/catalog";
import { searchCachedCatalog } from "./offlineSearch";

const LITE = buildCatalogProduct({ brand: "Fjällräven", product: "Abisko XLite", verified: false });
const DOME = buildCatalogProduct({ brand: "Fjällräven", product: "Abisko Dome" });

it("ignores case, accents, punctuation and word order", () => {
  expect(searchCachedCatalog([LITE, DOME], "x-lite FJALLRAVEN", "weight")).toEqual([LITE]);
});

it("sorts verified products first", () => {
  expect(searchCachedCatalog([LITE, DOME], "abisko", "verified")).toEqual([DOME, LITE]);
});

it("matches nothing for a query without words", () => {
  expect(searchCachedCatalog([LITE, DOME], "%", "weight")).toEqual([]);
});
