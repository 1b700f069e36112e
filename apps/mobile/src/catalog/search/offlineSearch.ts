import { weakMapMemoize } from "@reduxjs/toolkit";
import type { CatalogProduct } from "@/api/schema.generated";
import { splitWords } from "@/gear/words";

export type ProductSort = "weight" | "verified";

const getSearchText = weakMapMemoize(({ brand, product, productType }: CatalogProduct): string =>
  [brand, product, productType].map((text) => splitWords(text).join("")).join(" "),
);

/** Searches `catalog` (lightest first) for every word of `query`. Only the server corrects typos. */
export function searchCachedCatalog(
  catalog: readonly CatalogProduct[],
  query: string,
  sort: ProductSort,
): CatalogProduct[] {
  const words = splitWords(query);
  if (words.length === 0) return [];
  const matches = catalog.filter((product) =>
    words.every((word) => getSearchText(product).includes(word)),
  );
  if (sort === "weight") return matches;
  return [
    ...matches.filter((product) => product.verified),
    ...matches.filter((product) => !product.verified),
  ];
}
