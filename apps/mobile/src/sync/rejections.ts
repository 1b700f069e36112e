import { createSelector } from "@reduxjs/toolkit";
import {
  getParentReferences,
  getRecordKey,
  RECORD_TYPES,
  type RecordReference,
} from "@tareline/core";
import type { RejectionReason, SyncRecord } from "@/api/schema.generated";
import { recordsDiscarded } from "@/store/localCopySlice";
import type { AppThunk, RootState } from "@/store/store";

export interface Rejection {
  record: SyncRecord;
  reason: RejectionReason;
}

const selectAllRejections = createSelector(
  [(state: RootState) => state.localCopy.queue, (state: RootState) => state.localCopy.records],
  (queue, records): Rejection[] =>
    Object.values(queue).flatMap(({ type, id, rejectionReason }) => {
      const record = records[type].get(id);
      return record && rejectionReason ? [{ record, reason: rejectionReason }] : [];
    }),
);

/** Selects the rejections that need the user. A child of a rejected parent is resolved with it. */
export const selectRejections = createSelector([selectAllRejections], (rejections): Rejection[] => {
  const rejectedKeys = new Set(rejections.map(({ record }) => getRecordKey(record)));
  return rejections.filter((rejection) => !isBlockedByParent(rejection, rejectedKeys));
});

function isBlockedByParent(
  { record, reason }: Rejection,
  parentKeys: ReadonlySet<string>,
): boolean {
  return (
    reason === "missing_parent" &&
    getParentReferences(record).some((parent) => parentKeys.has(getRecordKey(parent)))
  );
}

/** Removes a rejected record and the records that it blocks. The next pull restores the server's versions. */
export function discardRejectedRecord(reference: RecordReference): AppThunk {
  return (dispatch, getState) => {
    const discardedReferences = [reference];
    for (const type of RECORD_TYPES) {
      const discardedKeys = new Set(discardedReferences.map(getRecordKey));
      for (const rejection of selectAllRejections(getState())) {
        if (rejection.record.type === type && isBlockedByParent(rejection, discardedKeys)) {
          discardedReferences.push(rejection.record);
        }
      }
    }
    dispatch(recordsDiscarded(discardedReferences));
  };
}
