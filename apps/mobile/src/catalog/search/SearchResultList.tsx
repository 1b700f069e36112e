import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/api/errorMessage";
import type { CatalogProduct } from "@/api/schema.generated";
import { List } from "@/components/lists/List";
import { MenuRow } from "@/components/lists/MenuRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { StateMessage } from "@/components/StateMessage";
import { CatalogFallback } from "../CatalogFallback";
import type { ProductSearch } from "./useProductSearch";

interface SearchResultListProps {
  search: ProductSearch;
  offlineTitle?: string;
  renderProduct(product: CatalogProduct): ReactElement;
}

export function SearchResultList({
  search: { query, results, error, retrySearch, loadNextPage },
  offlineTitle,
  renderProduct,
}: SearchResultListProps): ReactNode {
  const { t } = useTranslation();
  if (!results) {
    return <CatalogFallback error={error} offlineTitle={offlineTitle} onRetry={retrySearch} />;
  }

  const { products, totalCount, source } = results;
  if (totalCount === 0) {
    return (
      <StateMessage
        icon="magnify"
        title={t("catalog.noResults.title")}
        message={t("catalog.noResults.message")}
      />
    );
  }

  const hasNextPageFailed = error !== null && products.length < totalCount;
  return (
    <List
      data={products}
      keyExtractor={(product) => product.id}
      renderItem={({ item }) => renderProduct(item)}
      scrollResetKey={query}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <SectionHeader
          title={t(source === "cache" ? "catalog.offline.results" : "catalog.allCategories")}
          summary={t("catalog.productCount", { count: totalCount })}
        />
      }
      ListFooterComponent={
        hasNextPageFailed ? (
          <MenuRow
            icon="refresh"
            title={t("common.retry")}
            subtitle={getErrorMessage(error)}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  );
}
