import type { RecordType } from "@tareline/core";
import { recordsEdited } from "./localCopySlice";
import type { NewRecord, RecordDraft, RecordFields } from "./records";
import type { AppThunk } from "./store";

/**
 * Writes `drafts` to the local copy and queues them for sync. Every edit goes through this action.
 * `updatedAt` is in server time, and always later than that of the version which it replaces.
 */
export function saveRecords(drafts: readonly RecordDraft[]): AppThunk {
  return (dispatch, getState, { getTimeMs }) => {
    if (drafts.length === 0) return;
    const { records, checkpoint } = getState().localCopy;
    const serverTimeMs = getTimeMs() + checkpoint.serverClockOffsetMs;
    const stampedRecords = drafts.map((draft) => {
      const previous = records[draft.type].get(draft.id);
      const minTimeMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
      return { ...draft, updatedAt: new Date(Math.max(serverTimeMs, minTimeMs)).toISOString() };
    });
    dispatch(recordsEdited(stampedRecords));
  };
}

/**
 * Applies `changes` to the current version of a record. It writes nothing if no value differs,
 * because a needless write would defeat another device's concurrent edit.
 */
export function updateRecord<Type extends RecordType>(
  type: Type,
  id: string,
  changes: Partial<RecordFields<Type>>,
): AppThunk {
  return (dispatch, getState) => {
    const record: RecordDraft | undefined = getState().localCopy.records[type].get(id);
    if (!record || record.deleted) return;
    const draft = { ...record, ...changes };
    if (JSON.stringify(draft) !== JSON.stringify(record)) dispatch(saveRecords([draft]));
  };
}

/** Writes a tombstone for each of `records`. Their children become invisible but are not written. */
export function deleteRecords(records: readonly RecordDraft[]): AppThunk {
  return saveRecords(records.map((record) => ({ ...record, deleted: true })));
}

/** Creates a record with a random id, and returns that id. */
export function createRecord(fields: NewRecord): AppThunk<string> {
  return (dispatch, _getState, { generateId }) => {
    const id = generateId();
    dispatch(saveRecords([{ ...fields, id, deleted: false }]));
    return id;
  };
}
