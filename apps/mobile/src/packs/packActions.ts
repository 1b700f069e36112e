import type { Pack } from "@/api/schema.generated";
import { getLineId } from "@/store/lineId";
import { createRecord, saveRecords } from "@/store/recordActions";
import type { AppThunk } from "@/store/store";
import { selectPackLines } from "./packSelectors";

/** Creates an empty, unshared pack and returns its id. */
export function createPack(
  tripId: string,
  name: string,
  profileId: string | null = null,
): AppThunk<string> {
  return createRecord({
    type: "pack",
    tripId,
    name,
    profileId,
    shareSlug: null,
    checklistMode: false,
  });
}

/** Copies `pack` into the trip `tripId`, without its public link and ticks, and returns the copy's id. */
export function duplicatePack(pack: Pack, tripId: string, name: string): AppThunk<string> {
  return (dispatch, getState) => {
    const packId = dispatch(createPack(tripId, name, pack.profileId));
    const packItems = selectPackLines(getState(), pack.id).map(({ packItem }) => ({
      ...packItem,
      id: getLineId(packId, packItem.gearItemId),
      packId,
      packed: false,
    }));
    dispatch(saveRecords(packItems));
    return packId;
  };
}
