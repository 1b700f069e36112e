import type { Category } from "@tareline/core";
import type { CatalogProduct, WeightStat } from "@/api/schema.generated";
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
  const countsByType = new Map<string, number>();
  for (const { productType } of products) {
    countsByType.set(productType, (countsByType.get(productType) ?? 0) + 1);
  }
  return [...countsByType]
    .map(([productType, productCount]) => ({
      productType,
      label: getProductTypeLabel(productType),
      productCount,
    }))
    .sort((left, right) => right.productCount - left.productCount);
}
