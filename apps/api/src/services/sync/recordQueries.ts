import { getParentReferences, getRecordKey, type RecordType } from "@tareline/core";
import { and, eq, inArray, sql } from "drizzle-orm";
import { buildUpsertSet } from "../../db/upsert";
import type { SyncRecord } from "../../schemas/records";
import { RECORD_TABLES, toSyncRecord } from "./recordTables";
import type { WriteContext } from "./writeTransaction";

/** Returns the user's stored records of `type`: those with `ids`, or all if it is omitted. */
export async function readRecords(
  { transaction, userId }: WriteContext,
  type: RecordType,
  ids?: string[],
): Promise<SyncRecord[]> {
  const table = RECORD_TABLES[type];
  const rows = await transaction
    .select()
    .from(table)
    .where(and(eq(table.userId, userId), ids && inArray(table.id, ids)));
  return rows.map((row) => toSyncRecord(type, row));
}

export function hasMissingParent(record: SyncRecord, existingKeys: ReadonlySet<string>): boolean {
  return getParentReferences(record).some((parent) => !existingKeys.has(getRecordKey(parent)));
}

/** Returns the members of `records` that refer to a parent which the user does not have. */
export async function findOrphanRecords(
  context: WriteContext,
  records: SyncRecord[],
): Promise<Set<SyncRecord>> {
  const references = records.flatMap(getParentReferences);
  const storedKeys = new Set<string>();
  for (const type of new Set(references.map((reference) => reference.type))) {
    const ids = references.filter((reference) => reference.type === type).map(({ id }) => id);
    for (const parent of await readRecords(context, type, ids)) {
      storedKeys.add(getRecordKey(parent));
    }
  }
  return new Set(records.filter((record) => hasMissingParent(record, storedKeys)));
}

/**
 * Writes each of `records` that is later than its stored row, and returns the written rows.
 * A tie keeps the stored row, so retries are idempotent.
 */
export async function upsertRecords(
  context: WriteContext,
  type: RecordType,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  const table = RECORD_TABLES[type];
  // Only the share routes set `shareSlug`: a push inserts null and preserves the stored value.
  const rows = records.map((record) => ({
    ...record,
    shareSlug: null,
    userId: context.userId,
    revision: context.allocateRevision(),
  }));
  const writtenRows = await context.transaction
    .insert(table)
    .values(rows)
    .onConflictDoUpdate({
      target: [table.userId, table.id],
      set: buildUpsertSet(table, ["userId", "id", "shareSlug"]),
      setWhere: sql`excluded.updated_at > ${table.updatedAt}`,
    })
    .returning();
  return writtenRows.map((row) => toSyncRecord(type, row));
}
