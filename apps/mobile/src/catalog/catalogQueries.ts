import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { ApiClient } from "@/api/apiClient";
import { fetchCategoryStats, fetchFullCatalog, fetchProductDetail } from "@/api/catalogApi";
import { PERSISTED_KEY_PREFIX } from "@/api/queryPersistence";
import type { CatalogProduct, CategoryStat, ProductDetail } from "@/api/schema.generated";
import { useRefetchOnReconnect } from "@/api/useRefetchOnReconnect";
import { useAccount } from "@/sync/AccountProvider";

/** The catalog changes only when an operator seeds it. */
export const CATALOG_STALE_TIME_MS = 60 * 60 * 1000;

function useCatalogQuery<Data>(
  queryKey: string[],
  fetchData: (api: ApiClient) => Promise<Data>,
): UseQueryResult<Data> {
  const { api } = useAccount();
  const query = useQuery({
    queryKey,
    queryFn: () => fetchData(api),
    staleTime: CATALOG_STALE_TIME_MS,
  });
  useRefetchOnReconnect(query);
  return query;
}

/** Every product, lightest first. A failed refetch keeps `data`, so check it before `error`. */
export function useFullCatalog(): UseQueryResult<CatalogProduct[]> {
  return useCatalogQuery([PERSISTED_KEY_PREFIX, "products"], fetchFullCatalog);
}

export function useCategoryStats(): UseQueryResult<CategoryStat[]> {
  return useCatalogQuery([PERSISTED_KEY_PREFIX, "categoryStats"], fetchCategoryStats);
}

export function useProductDetail(productId: string): UseQueryResult<ProductDetail> {
  return useCatalogQuery(["productDetail", productId], (api) => fetchProductDetail(api, productId));
}
