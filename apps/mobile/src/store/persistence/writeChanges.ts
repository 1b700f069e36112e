import { getRecordKey, RECORD_TYPES, type RecordType } from "@tareline/core";
import type { KeyValueStorage } from "@/services/types";
import type { LocalCopy } from "../localCopy";
import { getCheckpointKey, getEntitlementKey, getEntryKey, serializeEntry } from "./storageFormat";

/** Returns the keys whose values differ by reference, added and removed keys included. */
function findChangedKeys(saved: Record<string, object>, current: Record<string, object>): string[] {
  if (saved === current) return [];
  const writtenKeys = Object.keys(current).filter((key) => current[key] !== saved[key]);
  const removedKeys = Object.keys(saved).filter((key) => !(key in current));
  return [...writtenKeys, ...removedKeys];
}

/** Returns the ids of the records of `type` whose content or queue entry changed. */
function findChangedIds(
  saved: LocalCopy,
  current: LocalCopy,
  type: RecordType,
  changedQueueKeys: string[],
): Set<string> {
  const ids = new Set(findChangedKeys(saved.records[type], current.records[type]));
  for (const key of changedQueueKeys) {
    const entry = current.queue[key] ?? saved.queue[key];
    if (entry?.type === type) ids.add(entry.id);
  }
  return ids;
}

/**
 * Writes the keys by which `current` differs from `saved`. The writes are not atomic, so their
 * order matters: parents precede children, and the cursor never covers a record that is not stored.
 */
export async function writeChanges(
  storage: KeyValueStorage,
  userId: string,
  saved: LocalCopy,
  current: LocalCopy,
): Promise<void> {
  const changedQueueKeys = findChangedKeys(saved.queue, current.queue);
  const writtenEntries: [string, string][] = [];
  const removedKeys: string[] = [];
  for (const type of RECORD_TYPES) {
    for (const id of findChangedIds(saved, current, type, changedQueueKeys)) {
      const record = current.records[type][id];
      if (record) {
        const queueEntry = current.queue[getRecordKey(record)];
        const rejectionReason = queueEntry?.rejectionReason ?? null;
        writtenEntries.push(
          serializeEntry(userId, { record, isDirty: queueEntry !== undefined, rejectionReason }),
        );
      } else {
        removedKeys.push(getEntryKey(userId, { type, id }));
      }
    }
  }

  if (writtenEntries.length > 0) await storage.multiSet(writtenEntries);
  if (current.checkpoint !== saved.checkpoint) {
    await storage.setItem(getCheckpointKey(userId), JSON.stringify(current.checkpoint));
  }
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
  if (current.entitlement !== saved.entitlement) {
    await storage.setItem(getEntitlementKey(userId), JSON.stringify(current.entitlement));
  }
}
