import type { Category } from "@tareline/core";
import type { CatalogProduct, WeightStat } from "@/api/schema.generated";
import { groupBy } from "@/lib/groupBy";
import { getProductTypeLabel } from "../productTypes";

export interface ProductFilter {
  category: Category;
  productType: string | null;
}

export function filterProducts(
  products: readonly CatalogProduct[],
  { category, productType }: ProductFilter,
): CatalogProduct[] {
  return products.filter(
    (product) =>
      product.category === category &&
      (productType === null || product.productType === productType),
  );
}

export type ProductListEntry = CatalogProduct | { id: "median"; medianGrams: number };

/** Inserts the median's entry after the products that are lighter than it. */
export function insertMedianEntry(
  sortedProducts: CatalogProduct[],
  weightStat: WeightStat | null,
): ProductListEntry[] {
  if (!weightStat) return sortedProducts;
  const { medianGrams } = weightStat;
  return [
    ...sortedProducts.filter((product) => product.weightGrams < medianGrams),
    { id: "median", medianGrams },
    ...sortedProducts.filter((product) => product.weightGrams >= medianGrams),
  ];
}

interface TypeOption {
  productType: string;
  label: string;
  productCount: number;
}

/** Returns the types of `products`, the most frequent first. */
export function listTypeOptions(products: readonly CatalogProduct[]): TypeOption[] {
  return [...groupBy(products, (product) => product.productType)]
    .map(([productType, group]) => ({
      productType,
      label: getProductTypeLabel(productType),
      productCount: group.length,
    }))
    .sort((left, right) => right.productCount - left.productCount);
}
