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
  return rejections.filter(
    ({ record, reason }) => reason !== "missing_parent" || !hasParentIn(record, rejectedKeys),
  );
});

function hasParentIn(record: SyncRecord, parentKeys: ReadonlySet<string>): boolean {
  return getParentReferences(record).some((parent) => parentKeys.has(getRecordKey(parent)));
}

/** Removes a rejected record and the records that it blocks. The next pull restores the server's versions. */
export function discardRejectedRecord(reference: RecordReference): AppThunk {
  return (dispatch, getState) => {
    const { queue, records } = getState().localCopy;
    const reason = queue[getRecordKey(reference)]?.rejectionReason;
    // The server can accept the record while the confirmation is open.
    if (!reason) return;

    // An invalid record can have a valid version on the server, which its unsent children can use.
    const candidateEntries = Object.values(queue).filter(
      (entry) => reason !== "invalid" || entry.rejectionReason === "missing_parent",
    );
    const discardedReferences = [reference];
    for (const type of RECORD_TYPES) {
      const discardedKeys = new Set(discardedReferences.map(getRecordKey));
      for (const { id } of candidateEntries.filter((entry) => entry.type === type)) {
        const record = records[type].get(id);
        if (record && hasParentIn(record, discardedKeys)) discardedReferences.push(record);
      }
    }
    dispatch(recordsDiscarded(discardedReferences));
  };
}
