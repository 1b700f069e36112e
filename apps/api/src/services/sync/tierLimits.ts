import {
  FREE_TIER_LIMITS,
  getRecordKey,
  isRecordVisible,
  type LimitedRecordType,
  type RecordType,
} from "@tareline/core";
import type { SyncRecord } from "../../schemas/records";
import { getEntitlement } from "../entitlements";
import { hasMissingParent, readRecords } from "./recordQueries";
import type { WriteContext } from "./writeTransaction";

/** Types that affect a limit, parents first. Restoring a trip makes its packs visible again. */
const COUNTED_TYPES: readonly RecordType[] = ["trip", "pack", "kit"];

/** Returns the members of `records` that would raise a free account's pack or kit count above its limit. */
export async function findOverLimitRecords(
  context: WriteContext,
  records: SyncRecord[],
): Promise<Set<SyncRecord>> {
  const overLimitRecords = new Set<SyncRecord>();
  const writes = COUNTED_TYPES.flatMap((type) => records.filter((record) => record.type === type));
  if (writes.length === 0) return overLimitRecords;
  const entitlement = await getEntitlement(context.transaction, context.userId);
  if (entitlement.pro) return overLimitRecords;

  const recordsByKey = new Map<string, SyncRecord>();
  for (const type of COUNTED_TYPES) {
    for (const record of await readRecords(context, type)) {
      recordsByKey.set(getRecordKey(record), record);
    }
  }

  // A write with a missing parent is rejected, so it must not lower the count.
  const existingKeys = new Set([...recordsByKey.keys(), ...writes.map(getRecordKey)]);
  const deletionsFirst = writes
    .filter((record) => !hasMissingParent(record, existingKeys))
    .sort((left, right) => Number(right.deleted) - Number(left.deleted));
  for (const record of deletionsFirst) {
    const key = getRecordKey(record);
    const storedRecord = recordsByKey.get(key);
    if (storedRecord && storedRecord.updatedAt >= record.updatedAt) continue;

    const limitedType = record.type === "kit" ? "kit" : "pack";
    // An account that is already above the limit, after a downgrade, may keep its count.
    const maxCount = Math.max(
      countVisibleRecords(recordsByKey, limitedType),
      FREE_TIER_LIMITS[limitedType],
    );
    recordsByKey.set(key, record);
    if (countVisibleRecords(recordsByKey, limitedType) > maxCount) {
      overLimitRecords.add(record);
      // The write raised the count, so the stored record was invisible, which absence also models.
      recordsByKey.delete(key);
    }
  }
  return overLimitRecords;
}

function countVisibleRecords(
  recordsByKey: Map<string, SyncRecord>,
  type: LimitedRecordType,
): number {
  const visibleRecords = [...recordsByKey.values()].filter(
    (record) =>
      record.type === type &&
      isRecordVisible(record, (parent) => recordsByKey.get(getRecordKey(parent))),
  );
  return visibleRecords.length;
}
