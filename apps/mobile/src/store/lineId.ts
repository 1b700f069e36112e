import { v5 as uuidV5 } from "uuid";

/**
 * Returns the id of the line that holds `gearItemId` in the pack or kit `parentId`.
 * The id is deterministic, so adding one item on two offline devices gives one line.
 */
export function getLineId(parentId: string, gearItemId: string): string {
  return uuidV5(gearItemId, parentId);
}
