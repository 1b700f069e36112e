import type { GearItem } from "@/api/schema.generated";
import { deleteRecords } from "@/store/recordActions";
import type { AppThunk } from "@/store/store";
import { findLinesOfGearItem } from "./gearSelectors";

/** Deletes an item and removes it from every pack and kit. */
export function deleteGearItem(gearItem: GearItem): AppThunk {
  return (dispatch, getState) => {
    const lines = findLinesOfGearItem(getState().localCopy.records, gearItem.id);
    dispatch(deleteRecords([gearItem, ...lines]));
  };
}
