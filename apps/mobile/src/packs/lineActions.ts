import type { GearItem, PackItem } from "@/api/schema.generated";
import { getLineId } from "@/store/lineId";
import { saveRecords, updateRecord } from "@/store/recordActions";
import { selectVisibleRecord } from "@/store/recordSelectors";
import type { RecordDraft } from "@/store/records";
import type { AppThunk } from "@/store/store";
import { selectPackLines } from "./packSelectors";

export function buildPackItemDraft(
  packId: string,
  gearItem: Pick<GearItem, "id" | "isConsumableDefault">,
): RecordDraft<"packItem"> {
  return {
    type: "packItem",
    id: getLineId(packId, gearItem.id),
    deleted: false,
    packId,
    gearItemId: gearItem.id,
    qty: 1,
    worn: false,
    wornQty: null,
    consumable: gearItem.isConsumableDefault,
    packed: false,
    kitId: null,
  };
}

/** Adds a line for each of `gearItemIds` that the pack does not have yet. */
export function addGearToPack(packId: string, gearItemIds: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const addedIds = new Set(selectPackLines(state, packId).map((line) => line.gearItem.id));
    const drafts = gearItemIds
      .filter((id) => !addedIds.has(id))
      .flatMap((id) => selectVisibleRecord(state, "gearItem", id) ?? [])
      .map((gearItem) => buildPackItemDraft(packId, gearItem));
    dispatch(saveRecords(drafts));
  };
}

/** A line is worn or consumable, never both, so each toggle clears the other flag. */
export function toggleWorn(packItem: PackItem): AppThunk {
  return updateRecord("packItem", packItem.id, {
    worn: !packItem.worn,
    wornQty: null,
    consumable: false,
  });
}

export function toggleConsumable(packItem: PackItem): AppThunk {
  return updateRecord("packItem", packItem.id, {
    worn: false,
    wornQty: null,
    consumable: !packItem.consumable,
  });
}

/** Changes `qty` or `wornQty`. A `wornQty` that covers every unit is stored as null. */
export function changeQuantities(
  packItem: PackItem,
  changes: Partial<Pick<PackItem, "qty" | "wornQty">>,
): AppThunk {
  const { qty, wornQty } = { ...packItem, ...changes };
  return updateRecord("packItem", packItem.id, {
    qty,
    wornQty: wornQty !== null && wornQty < qty ? wornQty : null,
  });
}
