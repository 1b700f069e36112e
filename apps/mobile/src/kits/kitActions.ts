import { getLineId } from "@/store/lineId";
import { saveRecords } from "@/store/recordActions";
import { selectVisibleRecord } from "@/store/recordSelectors";
import type { RecordDraft } from "@/store/records";
import type { AppThunk } from "@/store/store";
import { selectKitLines } from "./kitSelectors";

/** Adds a line for each of `gearItemIds` that the kit does not have yet. */
export function addGearToKit(kitId: string, gearItemIds: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const addedIds = new Set(selectKitLines(state, kitId).map((line) => line.gearItem.id));
    const drafts = gearItemIds
      .filter((id) => !addedIds.has(id) && selectVisibleRecord(state, "gearItem", id))
      .map<RecordDraft<"kitItem">>((gearItemId) => ({
        type: "kitItem",
        id: getLineId(kitId, gearItemId),
        deleted: false,
        kitId,
        gearItemId,
        qty: 1,
      }));
    dispatch(saveRecords(drafts));
  };
}
