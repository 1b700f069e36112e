import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import type { WeightLine } from "@tareline/core";
import type { GearItem, Pack, PackItem } from "@/api/schema.generated";
import { sortByGearName } from "@/gear/gearFilter";
import { compareText } from "@/lib/compareText";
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
  (table): Map<string, PackItem[]> => {
    const itemsByPackId = new Map<string, PackItem[]>();
    for (const packItem of listUndeletedRecords(table)) {
      const siblings = itemsByPackId.get(packItem.packId);
      if (siblings) siblings.push(packItem);
      else itemsByPackId.set(packItem.packId, [packItem]);
    }
    return itemsByPackId;
  },
);

/** Selects a pack's visible lines, in order of name. Components use `usePackLines`. */
export const selectPackLines = createSelector(
  [
    selectPackItemsByPackId,
    createTableSelector("gearItem"),
    (_state: RootState, packId: string) => packId,
  ],
  (itemsByPackId, gearItems, packId): PackLine[] => {
    const lines = (itemsByPackId.get(packId) ?? []).flatMap((packItem) => {
      const gearItem = gearItems[packItem.gearItemId];
      return gearItem && !gearItem.deleted ? [buildPackLine(packItem, gearItem)] : [];
    });
    return sortByGearName(lines, (line) => line.gearItem);
  },
);

/** Selects a trip's packs, in order of name. */
export const selectTripPacks = createSelector(
  [createTableSelector("pack"), (_state: RootState, tripId: string) => tripId],
  (table, tripId): Pack[] =>
    listUndeletedRecords(table)
      .filter((pack) => pack.tripId === tripId)
      .sort((left, right) => compareText(left.name.toLowerCase(), right.name.toLowerCase())),
);
