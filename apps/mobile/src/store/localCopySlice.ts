import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { getRecordKey, type RecordReference } from "@tareline/core";
import { enableMapSet, setAutoFreeze } from "immer";
import { shallowEqual } from "react-redux";
import type { Entitlement, PullResponse, PushResponse, SyncRecord } from "@/api/schema.generated";
import { INITIAL_CHECKPOINT, type LocalCopy, resetCursor } from "./localCopy";
import { createRecordTables, setRecord } from "./records";

enableMapSet();
// Freezing would visit every record of a table on each edit.
setAutoFreeze(false);

const initialState: LocalCopy = {
  records: createRecordTables(),
  queue: {},
  checkpoint: INITIAL_CHECKPOINT,
  entitlement: null,
};

/** The merge rule of push and pull: the local record stays only if it is dirty and strictly newer. */
function mergeServerRecord(state: LocalCopy, serverRecord: SyncRecord): void {
  const key = getRecordKey(serverRecord);
  const localRecord = state.records[serverRecord.type].get(serverRecord.id);
  if (localRecord && key in state.queue && localRecord.updatedAt > serverRecord.updatedAt) return;
  // Every edit returns in the push response and again in a pull; an equal copy must render nothing.
  if (!shallowEqual(localRecord, serverRecord)) setRecord(state.records, serverRecord);
  delete state.queue[key];
}

export const localCopySlice = createSlice({
  name: "localCopy",
  initialState,
  reducers: {
    recordsEdited(state, { payload: records }: PayloadAction<SyncRecord[]>) {
      for (const record of records) {
        const key = getRecordKey(record);
        // A rejection stays visible until the server accepts the record.
        const rejectionReason = record.deleted ? null : (state.queue[key]?.rejectionReason ?? null);
        setRecord(state.records, record);
        state.queue[key] = { type: record.type, id: record.id, rejectionReason };
      }
    },

    recordsDiscarded(state, { payload: references }: PayloadAction<RecordReference[]>) {
      for (const reference of references) {
        state.records[reference.type].delete(reference.id);
        delete state.queue[getRecordKey(reference)];
      }
      state.checkpoint = resetCursor(state.checkpoint);
    },

    batchPushed(state, { payload: response }: PayloadAction<PushResponse>) {
      for (const record of response.records) mergeServerRecord(state, record);
      for (const rejection of response.rejectedRecords) {
        const entry = state.queue[getRecordKey(rejection)];
        // A record that was edited during the push has not been rejected in its current version.
        if (entry && state.records[entry.type].get(entry.id)?.updatedAt === rejection.updatedAt) {
          entry.rejectionReason = rejection.reason;
        }
      }
    },

    pagePulled(
      state,
      action: PayloadAction<{ since: number; page: PullResponse; timeMs: number }>,
    ) {
      const { since, page, timeMs } = action.payload;
      for (const record of page.records) mergeServerRecord(state, record);

      const { checkpoint } = state;
      const wasCursorReset = checkpoint.cursor !== since;
      if (wasCursorReset) return;
      checkpoint.cursor = page.cursor;
      if (page.hasMore) return;
      checkpoint.hasCompletedPull = true;
      checkpoint.lastSyncTimeMs = timeMs;
    },

    clockOffsetMeasured(state, { payload: offsetMs }: PayloadAction<number>) {
      state.checkpoint.serverClockOffsetMs = offsetMs;
    },

    entitlementChecked(state, { payload: entitlement }: PayloadAction<Entitlement>) {
      state.entitlement = entitlement;
    },
  },
});

export const {
  recordsEdited,
  recordsDiscarded,
  batchPushed,
  pagePulled,
  clockOffsetMeasured,
  entitlementChecked,
} = localCopySlice.actions;
