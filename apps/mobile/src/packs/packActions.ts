import type { Pack } from "@/api/schema.generated";
import { getLineId } from "@/store/lineId";
import { createRecord, saveRecords } from "@/store/recordActions";
import type { RecordFields } from "@/store/records";
import type { AppThunk } from "@/store/store";
import { selectPackLines } from "./packSelectors";

/** Returns the fields of an unshared pack that has no profile. */
export function buildBlankPack(tripId: string, name: string): RecordFields<"pack"> {
  return { tripId, name, profileId: null, shareSlug: null, checklistMode: false };
}

/** Creates an empty pack and returns its id. */
export function createPack(
  tripId: string,
  name: string,
  profileId: string | null = null,
): AppThunk<string> {
  return createRecord({ type: "pack", ...buildBlankPack(tripId, name), profileId });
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
