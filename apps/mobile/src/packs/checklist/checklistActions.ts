import type { PackItem } from "@/api/schema.generated";
import { saveRecords, updateRecord } from "@/store/recordActions";
import { selectVisibleRecord } from "@/store/recordSelectors";
import type { AppThunk } from "@/store/store";
import { selectPackLines } from "../packSelectors";

export function setChecklistMode(packId: string, checklistMode: boolean): AppThunk {
  return updateRecord("pack", packId, { checklistMode });
}

/** Also turns `checklistMode` on, since another device can turn it off while the checklist is open. */
export function togglePacked(packItem: PackItem): AppThunk {
  return (dispatch) => {
    dispatch(setChecklistMode(packItem.packId, true));
    dispatch(setPacked([packItem.id], !packItem.packed));
  };
}

/** Writes only those of `lineIds` whose `packed` value differs, and returns their ids. */
export function setPacked(lineIds: readonly string[], packed: boolean): AppThunk<string[]> {
  return (dispatch, getState) => {
    const drafts = lineIds
      .flatMap((id) => selectVisibleRecord(getState(), "packItem", id) ?? [])
      .filter((packItem) => packItem.packed !== packed)
      .map((packItem) => ({ ...packItem, packed }));
    dispatch(saveRecords(drafts));
    return drafts.map((draft) => draft.id);
  };
}

/** Clears a pack's ticks, and returns the ids of the lines that had one. */
export function resetChecklist(packId: string): AppThunk<string[]> {
  return (dispatch, getState) => {
    const lineIds = selectPackLines(getState(), packId).map((line) => line.id);
    return dispatch(setPacked(lineIds, false));
  };
}
