import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import type { WeightLine } from "@tareline/core";
import type { GearItem, Kit, KitItem } from "@/api/schema.generated";
import { sortByGearName } from "@/gear/gearFilter";
import { sortByName } from "@/lib/sortByName";
import { createTableSelector, listUndeletedRecords } from "@/store/recordSelectors";
import type { RootState } from "@/store/store";

/** A kit item joined with its gear item. */
export interface KitLine extends Pick<WeightLine, "category" | "weightGrams" | "qty"> {
  id: string;
  kitItem: KitItem;
  gearItem: GearItem;
}

/** A line keeps its identity while both records do, so an edit renders only its own row. */
const buildKitLine = weakMapMemoize((kitItem: KitItem, gearItem: GearItem): KitLine => {
  const { category, weightGrams } = gearItem;
  return { id: kitItem.id, qty: kitItem.qty, category, weightGrams, kitItem, gearItem };
});

const selectKitItems = createSelector([createTableSelector("kitItem")], (table): KitItem[] =>
  listUndeletedRecords(table),
);

/** Selects a kit's visible lines, in order of name. */
export const selectKitLines = createSelector(
  [selectKitItems, createTableSelector("gearItem"), (_state: RootState, kitId: string) => kitId],
  (kitItems, gearItems, kitId): KitLine[] => {
    const lines = kitItems
      .filter((kitItem) => kitItem.kitId === kitId)
      .flatMap((kitItem) => {
        const gearItem = gearItems.get(kitItem.gearItemId);
        return gearItem && !gearItem.deleted ? [buildKitLine(kitItem, gearItem)] : [];
      });
    return sortByGearName(lines, (line) => line.gearItem);
  },
);

/** Selects the kits, in order of name. */
export const selectKits = createSelector([createTableSelector("kit")], (table): Kit[] =>
  sortByName(listUndeletedRecords(table)),
);
