import { CATEGORIES } from "@tareline/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { ChipBar } from "@/components/controls/ChipBar";
import { SearchField } from "@/components/controls/SearchField";
import { Screen } from "@/components/layout/Screen";
import { TitleBar } from "@/components/layout/TitleBar";
import { useCategoryStats } from "../catalogQueries";
import { findWeightStat } from "../medians";
import { SearchResultList } from "../search/SearchResultList";
import { useProductSearch } from "../search/useProductSearch";
import { CategoryProducts } from "./CategoryProducts";
import { ProductRow } from "./ProductRow";
import type { ProductFilter } from "./productList";

export function ResearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<ProductFilter>({ category: "shelter", productType: null });
  const isSearching = query !== "";

  return (
    <Screen>
      <TitleBar title={t("common.tabs.research")} subtitle={t("catalog.subtitle")} />
      <SearchField placeholder={t("catalog.search")} onSearch={setQuery} />
      {/* A search covers every category. The chips stay mounted, to keep their scroll offset. */}
      <View style={isSearching && styles.hidden}>
        <ChipBar>
          {CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={t(`common.categories.${category}`)}
              isSelected={category === filter.category}
              onPress={() => setFilter({ category, productType: null })}
            />
          ))}
        </ChipBar>
      </View>
      {isSearching ? (
        <ResearchResults query={query} />
      ) : (
        <CategoryProducts filter={filter} onFilterChange={setFilter} />
      )}
    </Screen>
  );
}

function ResearchResults({ query }: { query: string }): ReactNode {
  const search = useProductSearch(query, "weight");
  const { data: stats } = useCategoryStats();
  return (
    <SearchResultList
      search={search}
      renderProduct={(product) => (
        <ProductRow product={product} weightStat={findWeightStat(stats, product.category)} />
      )}
    />
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
