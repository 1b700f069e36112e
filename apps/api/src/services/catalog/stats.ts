import { MIN_TYPE_PRODUCT_COUNT } from "@tareline/core";
import { and, count, eq, sql } from "drizzle-orm";
import type { Database } from "../../db/client";
import { catalogProducts } from "../../db/schema/referenceData";
import type { CatalogProduct, CategoryStat, ProductDetail } from "../../schemas/catalog";
import { buildWeightHistogram } from "./histogram";

const { category, productType, weightGrams } = catalogProducts;

const weightStatFields = {
  medianGrams: sql<number>`percentile_cont(0.5) within group (order by ${weightGrams})`,
  count: count(),
};

export async function listCategoryStats(db: Database): Promise<CategoryStat[]> {
  const [categoryStats, typeRows] = await Promise.all([
    db
      .select({ category, ...weightStatFields })
      .from(catalogProducts)
      .groupBy(category)
      .orderBy(category),
    db
      .select({ category, typeStat: { productType, ...weightStatFields } })
      .from(catalogProducts)
      .groupBy(category, productType)
      .orderBy(productType),
  ]);
  return categoryStats.map((categoryStat) => ({
    ...categoryStat,
    productTypes: typeRows
      .filter((row) => row.category === categoryStat.category)
      .map((row) => row.typeStat),
  }));
}

export async function getProductStats(
  db: Database,
  product: CatalogProduct,
): Promise<Omit<ProductDetail, keyof CatalogProduct>> {
  const isInCategory = eq(category, product.category);
  const [[categoryRow], [typeStat]] = await Promise.all([
    db
      .select({
        stat: weightStatFields,
        sortedWeights: sql<number[]>`array_agg(${weightGrams} order by ${weightGrams})`,
      })
      .from(catalogProducts)
      .where(isInCategory),
    db
      .select(weightStatFields)
      .from(catalogProducts)
      .where(and(isInCategory, eq(productType, product.productType))),
  ]);
  if (!categoryRow || !typeStat) {
    throw new Error("An aggregate of catalog_products returned no row");
  }

  return {
    categoryStat: categoryRow.stat,
    typeStat: typeStat.count >= MIN_TYPE_PRODUCT_COUNT ? typeStat : null,
    weightDistribution: buildWeightHistogram(categoryRow.sortedWeights),
  };
}
