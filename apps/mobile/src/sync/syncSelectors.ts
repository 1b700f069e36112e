import { createSelector } from "@reduxjs/toolkit";
import { getRecordKey, type RecordReference } from "@tareline/core";
import type { RootState } from "@/store/store";

export function selectIsOffline(state: RootState): boolean {
  return state.syncStatus.isOffline;
}

export const selectUnsyncedCount = createSelector(
  [(state: RootState) => state.localCopy.queue],
  (queue): number => Object.keys(queue).length,
);

/** Returns whether the server refused the record because of the free tier's limit. */
export function selectIsOverLimit(state: RootState, reference: RecordReference): boolean {
  return state.localCopy.queue[getRecordKey(reference)]?.rejectionReason === "limit_reached";
}
