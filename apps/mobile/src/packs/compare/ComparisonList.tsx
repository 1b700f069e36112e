import { formatWeight, getLineGrams } from "@tareline/core";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/components/layout/Flex";
import { List } from "@/components/lists/List";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { Notice } from "@/components/Notice";
import { GearRow } from "@/gear/GearRow";
import { formatLineTitle } from "@/gear/gearText";
import { WishlistTag } from "@/gear/WishlistTag";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { usePullToSync } from "@/sync/usePullToSync";
import { describeDifference } from "./comparisonText";
import { buildDifferenceEntries, type DifferenceEntry } from "./differenceEntries";
import { LightestPackCard } from "./LightestPackCard";
import { hasLines, type RankedPack } from "./packRanking";
import { WeightTable } from "./WeightTable";

export function ComparisonList({ rankedPacks }: { rankedPacks: RankedPack[] }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const refreshProps = usePullToSync();
  const entries = useMemo(() => buildDifferenceEntries(rankedPacks), [rankedPacks]);
  const nonEmptyPacks = rankedPacks.filter(hasLines).map(({ pack }) => pack);

  function renderEntry({ item: entry }: { item: DifferenceEntry }): ReactElement {
    if (entry.type === "header") {
      const summary = entry.grams === null ? undefined : formatWeight(entry.grams, unitSystem);
      return <SectionHeader title={entry.title} summary={summary} />;
    }
    if (entry.type === "exclusiveLine") {
      const { gearItem, qty } = entry.line;
      return (
        <GearRow
          gearItem={gearItem}
          title={formatLineTitle(gearItem, qty)}
          tag={gearItem.isWishlist && <WishlistTag />}
          value={formatWeight(getLineGrams(entry.line), unitSystem)}
        />
      );
    }
    return (
      <GearRow
        gearItem={entry.difference.gearItem}
        subtitle={describeDifference(entry.difference, nonEmptyPacks, unitSystem)}
        subtitleLineCount={0}
        value={undefined}
      />
    );
  }

  const header = (
    <Column>
      <LightestPackCard rankedPacks={rankedPacks} />
      <WeightTable rankedPacks={rankedPacks} />
      {nonEmptyPacks.length > 1 && entries.length === 0 && (
        <Notice icon="equal" color="accent" message={t("compare.identical")} />
      )}
    </Column>
  );

  return (
    <List
      data={entries}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      {...refreshProps}
    />
  );
}
