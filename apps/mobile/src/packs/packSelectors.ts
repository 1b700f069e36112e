import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import type { WeightLine } from "@tareline/core";
import { shallowEqual } from "react-redux";
import type { GearItem, Pack, PackItem } from "@/api/schema.generated";
import { sortByGearName } from "@/gear/gearFilter";
import { groupBy } from "@/lib/groupBy";
import { sortByName } from "@/lib/sortByName";
import { createTableSelector, listUndeletedRecords } from "@/store/recordSelectors";
import type { RootState } from "@/store/store";

/** A pack item joined with its gear item. */
export interface PackLine extends WeightLine {
  id: string;
  packItem: PackItem;
  gearItem: GearItem;
}

/** A line keeps its identity while both records do, so an edit renders only its own row. */
const buildPackLine = weakMapMemoize((packItem: PackItem, gearItem: GearItem): PackLine => {
  const { id, qty, worn, wornQty, consumable } = packItem;
  const { category, weightGrams } = gearItem;
  return { id, qty, worn, wornQty, consumable, category, weightGrams, packItem, gearItem };
});

const selectPackItemsByPackId = createSelector(
  [createTableSelector("packItem")],
  (table): Map<string, PackItem[]> => groupBy(listUndeletedRecords(table), (item) => item.packId),
);

/** Each pack has its own selector, so an edit to one pack does not rebuild the lines of the others. */
const getLinesSelector = weakMapMemoize((packId: string) => {
  const selectPackItems = createSelector(
    [selectPackItemsByPackId],
    (itemsByPackId): PackItem[] => itemsByPackId.get(packId) ?? [],
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  return createSelector(
    [selectPackItems, createTableSelector("gearItem")],
    (packItems, gearItems): PackLine[] => {
      const lines = packItems.flatMap((packItem) => {
        const gearItem = gearItems.get(packItem.gearItemId);
        return gearItem && !gearItem.deleted ? [buildPackLine(packItem, gearItem)] : [];
      });
      return sortByGearName(lines, (line) => line.gearItem);
    },
  );
});

/** Selects a pack's visible lines, in order of name. */
export function selectPackLines(state: RootState, packId: string): PackLine[] {
  return getLinesSelector(packId)(state);
}

/** Selects a trip's packs, in order of name. */
export const selectTripPacks = createSelector(
  [createTableSelector("pack"), (_state: RootState, tripId: string) => tripId],
  (table, tripId): Pack[] =>
    sortByName(listUndeletedRecords(table).filter((pack) => pack.tripId === tripId)),
);
