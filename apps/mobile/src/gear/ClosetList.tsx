import { formatNumber, formatWeight, sumBy } from "@tareline/core";
import { router } from "expo-router";
import { type ReactElement, type ReactNode, useCallback } from "react";
import type { GearItem } from "@/api/schema.generated";
import { CategoryList } from "@/components/lists/CategoryList";
import { joinDetails } from "@/lib/joinDetails";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { usePullToSync } from "@/sync/usePullToSync";
import { GearRow } from "./GearRow";
import type { GearFilter } from "./gearFilter";
import { NoGearMatches } from "./NoGearMatches";

function renderGearRow(gearItem: GearItem): ReactElement {
  return <GearRow gearItem={gearItem} onPress={() => router.push(`/items/${gearItem.id}`)} />;
}

export function ClosetList({
  items,
  filter,
}: {
  items: GearItem[];
  filter: GearFilter;
}): ReactNode {
  const unitSystem = useAppSelector(selectUnitSystem);
  const refreshProps = usePullToSync();

  const summarizeGroup = useCallback(
    (groupItems: GearItem[]) => {
      const grams = sumBy(groupItems, (item) => item.weightGrams);
      return joinDetails(formatNumber(groupItems.length), formatWeight(grams, unitSystem));
    },
    [unitSystem],
  );

  if (items.length === 0) return <NoGearMatches filter={filter} />;
  return (
    <CategoryList
      items={items}
      renderItem={renderGearRow}
      summarizeGroup={summarizeGroup}
      scrollResetKey={filter}
      {...refreshProps}
    />
  );
}
