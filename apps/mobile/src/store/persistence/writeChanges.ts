import { getRecordKey, RECORD_TYPES, type RecordReference } from "@tareline/core";
import type { KeyValueStorage } from "@/services/types";
import type { LocalCopy, QueueEntry } from "../localCopy";
import { getCheckpointKey, getEntitlementKey, getEntryKey, serializeEntry } from "./storageFormat";

function findChangedQueueEntries(saved: LocalCopy, current: LocalCopy): QueueEntry[] {
  if (saved.queue === current.queue) return [];
  return Object.entries({ ...saved.queue, ...current.queue })
    .filter(([key]) => saved.queue[key] !== current.queue[key])
    .map(([, entry]) => entry);
}

/**
 * Returns the records whose content or queue entry changed, parents first. That includes the
 * removed records, because only a queued record can be removed.
 */
function findChangedRecords(saved: LocalCopy, current: LocalCopy): RecordReference[] {
  const changedEntries = findChangedQueueEntries(saved, current);
  return RECORD_TYPES.flatMap((type) => {
    const ids = new Set(changedEntries.filter((entry) => entry.type === type).map(({ id }) => id));
    const savedTable = saved.records[type];
    if (current.records[type] !== savedTable) {
      for (const record of current.records[type].values()) {
        if (record !== savedTable.get(record.id)) ids.add(record.id);
      }
    }
    return [...ids].map((id) => ({ type, id }));
  });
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
  const writtenEntries: [string, string][] = [];
  const removedKeys: string[] = [];
  for (const reference of findChangedRecords(saved, current)) {
    const record = current.records[reference.type].get(reference.id);
    const queueEntry = current.queue[getRecordKey(reference)];
    const isDirty = queueEntry !== undefined;
    const rejectionReason = queueEntry?.rejectionReason ?? null;
    if (record) writtenEntries.push(serializeEntry(userId, { record, isDirty, rejectionReason }));
    else removedKeys.push(getEntryKey(userId, reference));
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
