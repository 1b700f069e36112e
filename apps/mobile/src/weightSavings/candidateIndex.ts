import { weakMapMemoize } from "@reduxjs/toolkit";
import type { CatalogProduct, GearItem } from "@/api/schema.generated";
import { groupBy } from "@/lib/groupBy";
import { type ComparableGear, toComparableItem, toComparableProduct } from "./comparableGear";
import type { Source } from "./rules/types";

/** Gear by product type, lightest first. */
type CandidateIndex = ReadonlyMap<string, readonly ComparableGear[]>;

export function isExemptCategory({ category }: GearItem): boolean {
  return category === "first_aid" || category === "food";
}

function indexByType(candidates: readonly ComparableGear[]): CandidateIndex {
  const index = groupBy(candidates, (candidate) => candidate.productType);
  for (const group of index.values()) {
    group.sort((left, right) => left.record.weightGrams - right.record.weightGrams);
  }
  return index;
}

export const indexProductsById = weakMapMemoize(
  (products: readonly CatalogProduct[]): ReadonlyMap<string | null, CatalogProduct> =>
    new Map(products.map((product) => [product.id, product])),
);

/** Indexes the gear of each source. A product that the user has as an item is listed as that item. */
export const indexCandidates = weakMapMemoize(
  (
    gearItems: readonly GearItem[],
    products: readonly CatalogProduct[],
  ): Record<Source, CandidateIndex> => {
    const productsById = indexProductsById(products);
    const unlistedProducts = new Set(products.filter((product) => product.verified));
    const closet: ComparableGear[] = [];
    const wishlist: ComparableGear[] = [];
    for (const item of gearItems) {
      const product = productsById.get(item.catalogId);
      if (product) unlistedProducts.delete(product);
      const candidate = isExemptCategory(item) ? null : toComparableItem(item, product);
      // A weight of 0 marks an item that has not been weighed.
      if (candidate && item.weightGrams > 0) (item.isWishlist ? wishlist : closet).push(candidate);
    }
    return {
      closet: indexByType(closet),
      wishlist: indexByType(wishlist),
      catalog: indexByType([...unlistedProducts].map(toComparableProduct)),
    };
  },
);
