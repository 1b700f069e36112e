import type { RecordType } from "@tareline/core";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import {
  gearItems,
  hikerProfiles,
  kitItems,
  kits,
  packItems,
  packs,
  trips,
  userSettings,
} from "../../db/schema/records";
import type { SyncRecord } from "../../schemas/records";

type RecordTable = PgTable & Record<"userId" | "id" | "updatedAt" | "revision", AnyPgColumn>;

export const RECORD_TABLES: Record<RecordType, RecordTable> = {
  userSettings,
  hikerProfile: hikerProfiles,
  gearItem: gearItems,
  trip: trips,
  kit: kits,
  pack: packs,
  kitItem: kitItems,
  packItem: packItems,
};

/** Converts a row of `RECORD_TABLES[type]`, whose other columns are exactly the record's fields. */
export function toSyncRecord(type: RecordType, row: Record<string, unknown>): SyncRecord {
  const { userId: _userId, revision: _revision, ...fields } = row;
  return { type, ...fields } as SyncRecord;
}
