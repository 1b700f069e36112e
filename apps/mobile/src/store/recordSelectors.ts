import { isRecordVisible, type RecordType } from "@tareline/core";
import type { SyncRecord } from "@/api/schema.generated";
import type { RecordOf, RecordTables } from "./records";
import type { RootState } from "./store";

export function isVisible(tables: RecordTables, record: SyncRecord | undefined): boolean {
  return isRecordVisible(record, ({ type, id }) => tables[type].get(id));
}

export function selectVisibleRecord<Type extends RecordType>(
  state: RootState,
  type: Type,
  id: string,
): RecordOf<Type> | undefined {
  const { records } = state.localCopy;
  const record: RecordOf<Type> | undefined = records[type].get(id);
  return isVisible(records, record) ? record : undefined;
}

/** Returns an input selector of one table, so that edits to other tables cause no recomputation. */
export function createTableSelector<Type extends RecordType>(
  type: Type,
): (state: RootState) => RecordTables[Type] {
  return (state) => state.localCopy.records[type];
}

/** Returns the records of `table` that are not tombstones. It does not check their parents. */
export function listUndeletedRecords<Entry extends SyncRecord>(
  table: ReadonlyMap<string, Entry>,
): Entry[] {
  return [...table.values()].filter((record) => !record.deleted);
}
