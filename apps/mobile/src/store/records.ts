import type { RecordType } from "@tareline/core";
import type { SyncRecord } from "@/api/schema.generated";

type RecordsByType = { [Entry in SyncRecord as Entry["type"]]: Entry };

export type RecordOf<Type extends RecordType> = RecordsByType[Type];

/** The fields of a record that hold user data. */
export type RecordFields<Type extends RecordType> = Omit<
  RecordOf<Type>,
  "type" | "id" | "updatedAt" | "deleted"
>;

/** A record before `createRecord` assigns its id. */
export type NewRecord = { [Type in RecordType]: { type: Type } & RecordFields<Type> }[RecordType];

/** A record before `saveRecords` stamps its `updatedAt`. */
export type RecordDraft<Type extends RecordType = RecordType> = {
  [Member in Type]: Omit<RecordOf<Member>, "updatedAt">;
}[Type];

/**
 * Every record on the device, tombstones included, by type and id. An edit copies its table, and a
 * `Map` of thousands of entries is copied and iterated several times faster than an object.
 */
export type RecordTables = { [Type in RecordType]: Map<string, RecordOf<Type>> };

export function createRecordTables(): RecordTables {
  return {
    userSettings: new Map(),
    hikerProfile: new Map(),
    gearItem: new Map(),
    trip: new Map(),
    kit: new Map(),
    pack: new Map(),
    kitItem: new Map(),
    packItem: new Map(),
  };
}

export function setRecord(tables: RecordTables, record: SyncRecord): void {
  const table: Map<string, SyncRecord> = tables[record.type];
  table.set(record.id, record);
}
