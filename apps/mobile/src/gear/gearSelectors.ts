import { createSelector } from "@reduxjs/toolkit";
import type { GearItem, Kit, KitItem, Pack, PackItem, Trip } from "@/api/schema.generated";
import { createTableSelector, isVisible, listUndeletedRecords } from "@/store/recordSelectors";
import type { RecordTables } from "@/store/records";
import type { RootState } from "@/store/store";
import { sortByGearName } from "./gearFilter";

/** Selects the closet, wishlist included, in order of name. */
export const selectGearItems = createSelector(
  [createTableSelector("gearItem")],
  (table): GearItem[] => sortByGearName(listUndeletedRecords(table), (item) => item),
);

/** Returns the pack and kit items that refer to `gearItemId`. */
export function findLinesOfGearItem(
  records: RecordTables,
  gearItemId: string,
): (PackItem | KitItem)[] {
  const lines = [
    ...listUndeletedRecords(records.packItem),
    ...listUndeletedRecords(records.kitItem),
  ];
  return lines.filter((line) => line.gearItemId === gearItemId);
}

export interface GearUsage {
  container: Pack | Kit;
  /** The trip of a pack. */
  trip?: Trip;
}

/** Selects the visible packs and kits that contain an item. */
export const selectGearUsages = createSelector(
  [
    (state: RootState) => state.localCopy.records,
    (_state: RootState, gearItemId: string) => gearItemId,
  ],
  (records, gearItemId): GearUsage[] =>
    findLinesOfGearItem(records, gearItemId).flatMap((line) => {
      const container =
        line.type === "packItem" ? records.pack.get(line.packId) : records.kit.get(line.kitId);
      const trip = container?.type === "pack" ? records.trip.get(container.tripId) : undefined;
      return container && isVisible(records, container) ? [{ container, trip }] : [];
    }),
);
