import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/api/errorMessage";
import { List } from "@/components/lists/List";
import { useToast } from "@/components/overlays/ToastProvider";
import { StateMessage } from "@/components/StateMessage";
import { CatalogFallback } from "../CatalogFallback";
import { useCategoryStats, useFullCatalog } from "../catalogQueries";
import { findWeightStat } from "../medians";
import { MedianMarker } from "./MedianMarker";
import { ProductRow } from "./ProductRow";
import {
  filterProducts,
  insertMedianEntry,
  type ProductFilter,
  type ProductListEntry,
} from "./productList";
import { TypeFilterBar } from "./TypeFilterBar";

interface CategoryProductsProps {
  filter: ProductFilter;
  onFilterChange(filter: ProductFilter): void;
}

/** Filters the full catalog on the device, so that every category opens at once, also offline. */
export function CategoryProducts({ filter, onFilterChange }: CategoryProductsProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const catalog = useFullCatalog();
  const stats = useCategoryStats();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshCatalog(): Promise<void> {
    setIsRefreshing(true);
    const [result] = await Promise.all([catalog.refetch(), stats.refetch()]);
    setIsRefreshing(false);
    if (result.isRefetchError) showToast({ message: getErrorMessage(result.error) });
  }

  if (!catalog.data) return <CatalogFallback error={catalog.error} onRetry={refreshCatalog} />;

  const products = filterProducts(catalog.data, filter);
  const weightStat = findWeightStat(stats.data, filter.category, filter.productType);

  function renderEntry({ item: entry }: { item: ProductListEntry }): ReactElement {
    if ("medianGrams" in entry) return <MedianMarker medianGrams={entry.medianGrams} />;
    return (
      <ProductRow
        product={entry}
        weightStat={weightStat}
        isTypeFiltered={filter.productType !== null}
      />
    );
  }

  return (
    <>
      <TypeFilterBar
        catalog={catalog.data}
        filter={filter}
        productCount={products.length}
        onFilterChange={onFilterChange}
      />
      {products.length === 0 ? (
        <StateMessage
          icon="feather"
          title={t("catalog.emptyCategory.title")}
          message={t("catalog.emptyCategory.message")}
        />
      ) : (
        <List
          data={insertMedianEntry(products, weightStat)}
          renderItem={renderEntry}
          keyExtractor={(entry) => entry.id}
          getItemType={(entry) => ("medianGrams" in entry ? "median" : "product")}
          scrollResetKey={filter}
          isRefreshing={isRefreshing}
          onRefresh={refreshCatalog}
        />
      )}
    </>
  );
}
