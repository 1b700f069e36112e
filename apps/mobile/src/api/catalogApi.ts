import type { ApiClient } from "./apiClient";
import type {
  CatalogPage,
  CatalogProduct,
  CategoryStat,
  CategoryStatsResponse,
  ProductDetail,
  paths,
} from "./schema.generated";

type CatalogParams = paths["/catalog"]["get"]["parameters"]["query"];

const MAX_PAGE_SIZE = 1000;

export async function fetchCatalogPage(
  api: ApiClient,
  params: CatalogParams,
): Promise<CatalogPage> {
  return (await api.get<CatalogPage>("/catalog", { params })).data;
}

/** Returns every product, lightest first. */
export async function fetchFullCatalog(api: ApiClient): Promise<CatalogProduct[]> {
  const products: CatalogProduct[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchCatalogPage(api, { sort: "weight", limit: MAX_PAGE_SIZE, cursor });
    products.push(...page.products);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return products;
}

export async function fetchProductDetail(
  api: ApiClient,
  productId: string,
): Promise<ProductDetail> {
  return (await api.get<ProductDetail>(`/catalog/${encodeURIComponent(productId)}`)).data;
}

export async function fetchCategoryStats(api: ApiClient): Promise<CategoryStat[]> {
  return (await api.get<CategoryStatsResponse>("/categories/stats")).data.categories;
}
