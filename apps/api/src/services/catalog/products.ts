import { and, eq, getTableColumns, not, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import type { Database } from "../../db/client";
import { catalogProducts } from "../../db/schema/referenceData";
import {
  type CatalogPage,
  type CatalogQuery,
  formatCursor,
  type ProductDetail,
} from "../../schemas/catalog";
import { resolveSearchCondition } from "../search";
import { getProductStats } from "./stats";

const { searchVector: _searchVector, ...productColumns } = getTableColumns(catalogProducts);

type SortFields = Record<"verified" | "weightGrams" | "id", SQLWrapper>;

/** Returns the ascending sort keys. `id` makes the order total, so equal weights page correctly. */
function buildSortKeys(sort: CatalogQuery["sort"], { verified, weightGrams, id }: SortFields): SQL {
  return sort === "verified"
    ? sql`${not(verified)}, ${weightGrams}, ${id}`
    : sql`${weightGrams}, ${id}`;
}

function buildCursorCondition({ sort, cursor }: CatalogQuery): SQL | undefined {
  if (!cursor) return undefined;
  const [verified, weightGrams, id] = cursor;
  const cursorKeys = buildSortKeys(sort, {
    verified: sql.param(verified),
    weightGrams: sql.param(weightGrams),
    id: sql.param(id),
  });
  return sql`(${buildSortKeys(sort, catalogProducts)}) > (${cursorKeys})`;
}

export async function listProducts(db: Database, query: CatalogQuery): Promise<CatalogPage> {
  const { category, productType, q: searchText, sort, limit } = query;
  const filter = and(
    category ? eq(catalogProducts.category, category) : undefined,
    productType ? eq(catalogProducts.productType, productType) : undefined,
    searchText ? await resolveSearchCondition(db, catalogProducts, searchText) : undefined,
  );
  const [rows, totalCount] = await Promise.all([
    db
      .select(productColumns)
      .from(catalogProducts)
      .where(and(filter, buildCursorCondition(query)))
      .orderBy(buildSortKeys(sort, catalogProducts))
      .limit(limit + 1),
    db.$count(catalogProducts, filter),
  ]);

  const cursorRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    products: rows.slice(0, limit),
    nextCursor: cursorRow ? formatCursor(cursorRow) : null,
    totalCount,
  };
}

export async function findProduct(db: Database, productId: string): Promise<ProductDetail | null> {
  const [product] = await db
    .select(productColumns)
    .from(catalogProducts)
    .where(eq(catalogProducts.id, productId));
  return product ? { ...product, ...(await getProductStats(db, product)) } : null;
}
