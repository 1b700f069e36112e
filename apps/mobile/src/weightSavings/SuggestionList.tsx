import { calculatePackTotals } from "@tareline/core";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { CatalogProduct, Pack } from "@/api/schema.generated";
import { useFullCatalog } from "@/catalog/catalogQueries";
import { List } from "@/components/lists/List";
import { LoadingRows } from "@/components/lists/LoadingRows";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { selectGearItems } from "@/gear/gearSelectors";
import type { PackLine } from "@/packs/packSelectors";
import { selectPackProfile } from "@/profiles/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { usePullToSync } from "@/sync/usePullToSync";
import { CatalogErrorCard } from "./CatalogErrorCard";
import { findLighterAlternatives, type Suggestion } from "./findLighterAlternatives";
import { HeaviestLines } from "./HeaviestLines";
import { SOURCES, type Source } from "./rules/types";
import { SavingsSummaryCard } from "./SavingsSummaryCard";
import { SuggestionCard } from "./SuggestionCard";
import { useSwapLine } from "./useSwapLine";

/** A `Source` stands for the header of its group. */
type ListEntry = Source | Suggestion;

const NO_PRODUCTS: CatalogProduct[] = [];

function buildEntries(suggestions: Suggestion[]): ListEntry[] {
  return SOURCES.flatMap((source) => {
    const group = suggestions.filter((suggestion) => suggestion.source === source);
    return group.length > 0 ? [source, ...group] : [];
  });
}

function getEntryKey(entry: ListEntry): string {
  return typeof entry === "string" ? entry : `${entry.source}:${entry.line.id}`;
}

export function SuggestionList({ pack, lines }: { pack: Pack; lines: PackLine[] }): ReactNode {
  const { t } = useTranslation();
  const refreshProps = usePullToSync();
  const swapLine = useSwapLine();
  const catalogQuery = useFullCatalog();
  const products = catalogQuery.data ?? NO_PRODUCTS;
  const gearItems = useAppSelector(selectGearItems);
  const hikerSex = useAppSelector((state) => selectPackProfile(state, pack)?.sex);
  const suggestions = useMemo(
    () => findLighterAlternatives({ lines, gearItems, products, hikerSex }),
    [lines, gearItems, products, hikerSex],
  );

  if (suggestions.length === 0 && catalogQuery.isPending) return <LoadingRows />;

  const catalogStatus = !catalogQuery.data && (
    <>
      <SectionHeader title={t("weightSavings.sources.catalog")} />
      {catalogQuery.isPending ? <LoadingRows /> : <CatalogErrorCard query={catalogQuery} />}
    </>
  );

  return (
    <List
      data={buildEntries(suggestions)}
      keyExtractor={getEntryKey}
      getItemType={(entry) => (typeof entry === "string" ? "header" : "suggestion")}
      renderItem={({ item: entry }) =>
        typeof entry === "string" ? (
          <SectionHeader title={t(`weightSavings.sources.${entry}`)} />
        ) : (
          <SuggestionCard suggestion={entry} onSwap={swapLine} />
        )
      }
      ListHeaderComponent={
        <SavingsSummaryCard
          suggestions={suggestions}
          baseGrams={calculatePackTotals(lines).baseGrams}
        />
      }
      ListFooterComponent={
        <>
          {catalogStatus}
          {suggestions.length === 0 && <HeaviestLines lines={lines} />}
        </>
      }
      {...refreshProps}
    />
  );
}
