import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchCatalogPage } from "@/api/catalogApi";
import type { CatalogProduct } from "@/api/schema.generated";
import { useRefetchOnReconnect } from "@/api/useRefetchOnReconnect";
import { truncateText } from "@/lib/truncateText";
import { useAppSelector } from "@/store/hooks";
import { useAccount } from "@/sync/AccountProvider";
import { selectIsOffline } from "@/sync/syncSelectors";
import { CATALOG_STALE_TIME_MS, useFullCatalog } from "../catalogQueries";
import { type ProductSort, searchCachedCatalog } from "./offlineSearch";

/** The server rejects a longer `q`. */
const MAX_QUERY_LENGTH = 200;

interface SearchResults {
  products: CatalogProduct[];
  totalCount: number;
  source: "server" | "cache";
}

export interface ProductSearch {
  query: string;
  results: SearchResults | null;
  error: Error | null;
  retrySearch(): void;
  loadNextPage(): void;
}

/** Searches on the server or, while that is not possible, in the cached catalog. */
export function useProductSearch(query: string, sort: ProductSort): ProductSearch {
  const { api } = useAccount();
  const isOffline = useAppSelector(selectIsOffline);
  const { data: catalog } = useFullCatalog();
  const search = useInfiniteQuery({
    queryKey: ["catalogSearch", query, sort],
    queryFn: ({ pageParam }) =>
      fetchCatalogPage(api, {
        q: truncateText(query, MAX_QUERY_LENGTH),
        sort,
        cursor: pageParam || undefined,
      }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: isOffline ? undefined : keepPreviousData,
    staleTime: CATALOG_STALE_TIME_MS,
  });
  useRefetchOnReconnect(search);
  const { data, error } = search;

  const results = useMemo((): SearchResults | null => {
    if (data) {
      const products = data.pages.flatMap((page) => page.products);
      return { products, totalCount: data.pages[0]?.totalCount ?? 0, source: "server" };
    }
    if (catalog && (isOffline || error)) {
      const products = searchCachedCatalog(catalog, query, sort);
      return { products, totalCount: products.length, source: "cache" };
    }
    return null;
  }, [data, error, isOffline, catalog, query, sort]);

  function loadNextPage(): void {
    if (search.hasNextPage) search.fetchNextPage({ cancelRefetch: false });
  }

  return { query, results, error, retrySearch: search.refetch, loadNextPage };
}
