import { RANGES } from "@tareline/core";
import { buildPackItemDraft } from "@/packs/lineActions";
import { selectPackLines } from "@/packs/packSelectors";
import { saveRecords } from "@/store/recordActions";
import { selectVisibleRecord } from "@/store/recordSelectors";
import type { RecordDraft } from "@/store/records";
import type { AppThunk } from "@/store/store";
import { selectKitLines } from "./kitSelectors";

type PackItemDraft = RecordDraft<"packItem">;

export interface InsertionResult {
  addedCount: number;
  raisedCount: number;
  /** Count of lines whose `qty` would have exceeded the maximum. */
  clampedCount: number;
  /** Saving these records reverts the insertion. */
  undoDrafts: PackItemDraft[];
}

/**
 * Adds the lines of `kitIds` to a pack. A line that the pack already has gains the kit line's `qty`.
 * `gearItemIds` are the items selected with the kits: each gets a line unless it then has one.
 */
export function insertKits(
  packId: string,
  kitIds: readonly string[],
  gearItemIds: readonly string[] = [],
): AppThunk<InsertionResult> {
  return (dispatch, getState) => {
    const state = getState();
    const previousByGearId = new Map<string, PackItemDraft>(
      selectPackLines(state, packId).map((line) => [line.gearItem.id, line.packItem]),
    );
    const nextByGearId = new Map(previousByGearId);
    const clampedGearIds = new Set<string>();

    for (const { kitItem, gearItem } of kitIds.flatMap((id) => selectKitLines(state, id))) {
      const existing = nextByGearId.get(gearItem.id);
      const draft = existing ?? { ...buildPackItemDraft(packId, gearItem), kitId: kitItem.kitId };
      const qty = (existing?.qty ?? 0) + kitItem.qty;
      if (qty > RANGES.qty.max) clampedGearIds.add(gearItem.id);
      nextByGearId.set(gearItem.id, { ...draft, qty: Math.min(qty, RANGES.qty.max) });
    }
    for (const id of gearItemIds) {
      const gearItem = selectVisibleRecord(state, "gearItem", id);
      if (gearItem && !nextByGearId.has(id)) {
        nextByGearId.set(id, buildPackItemDraft(packId, gearItem));
      }
    }

    const drafts = [...nextByGearId.values()].filter(
      (draft) => draft.qty !== previousByGearId.get(draft.gearItemId)?.qty,
    );
    dispatch(saveRecords(drafts));

    const raisedCount = drafts.filter((draft) => previousByGearId.has(draft.gearItemId)).length;
    return {
      addedCount: drafts.length - raisedCount,
      raisedCount,
      clampedCount: clampedGearIds.size,
      undoDrafts: drafts.map(
        (draft) => previousByGearId.get(draft.gearItemId) ?? { ...draft, deleted: true },
      ),
    };
  };
}
