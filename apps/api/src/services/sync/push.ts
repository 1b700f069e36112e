import { RECORD_TYPES, type RecordType } from "@tareline/core";
import { and, eq, isNotNull, or } from "drizzle-orm";
import type { Database } from "../../db/client";
import { packs, trips } from "../../db/schema/records";
import type { SyncRecord } from "../../schemas/records";
import type { PushResponse } from "../../schemas/sync";
import { findOrphanRecords, readRecords, upsertRecords } from "./recordQueries";
import { findOverLimitRecords } from "./tierLimits";
import { buildRejection, validateRecords } from "./validation";
import { runWriteTransaction, type WriteContext } from "./writeTransaction";

/** Applies a batch by last write wins, and returns the stored row or a rejection for each input. */
export function pushRecords(
  db: Database,
  userId: string,
  inputs: readonly unknown[],
): Promise<PushResponse> {
  const { validRecords, invalidInputs } = validateRecords(inputs, userId);
  const rejectedRecords = invalidInputs.map((input) => buildRejection(input, "invalid"));

  return runWriteTransaction(db, userId, async (context) => {
    const overLimitRecords = await findOverLimitRecords(context, validRecords);
    const storedRecords: SyncRecord[] = [];

    for (const type of RECORD_TYPES) {
      const records = validRecords.filter((record) => record.type === type);
      const orphanRecords = await findOrphanRecords(context, records);
      const acceptedRecords: SyncRecord[] = [];
      for (const record of records) {
        if (orphanRecords.has(record)) {
          rejectedRecords.push(buildRejection(record, "missing_parent"));
        } else if (overLimitRecords.has(record)) {
          rejectedRecords.push(buildRejection(record, "limit_reached"));
        } else {
          acceptedRecords.push(record);
        }
      }
      storedRecords.push(...(await storeRecords(context, type, acceptedRecords)));
    }
    return { records: storedRecords, rejectedRecords, serverTime: new Date().toISOString() };
  });
}

/** Writes `records`, which all have `type`, and returns the stored row of each. */
async function storeRecords(
  context: WriteContext,
  type: RecordType,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  if (records.length === 0) return [];
  const writtenRecords = await upsertRecords(context, type, records);
  if (type === "trip" || type === "pack") await clearSlugsOfDeletedPacks(context);
  else if (writtenRecords.length === records.length) return writtenRecords;

  const ids = records.map((record) => record.id);
  return readRecords(context, type, ids);
}

/** Ends the sharing of deleted packs and of the packs of deleted trips, so a restore is private. */
async function clearSlugsOfDeletedPacks({
  transaction,
  userId,
  allocateRevision,
}: WriteContext): Promise<void> {
  const deletedPacks = await transaction
    .select({ id: packs.id })
    .from(packs)
    .innerJoin(trips, and(eq(trips.userId, packs.userId), eq(trips.id, packs.tripId)))
    .where(
      and(eq(packs.userId, userId), isNotNull(packs.shareSlug), or(packs.deleted, trips.deleted)),
    );
  for (const pack of deletedPacks) {
    await transaction
      .update(packs)
      .set({ shareSlug: null, revision: allocateRevision() })
      .where(and(eq(packs.userId, userId), eq(packs.id, pack.id)));
  }
}
