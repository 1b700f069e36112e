import { getRecordKey } from "@tareline/core";
import type { KeyValueStorage } from "@/services/types";
import { type LocalCopy, resetCursor } from "../localCopy";
import { createRecordTables, setRecord } from "../records";
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getCheckpointKey,
  getEntitlementKey,
  getEntryKeyPrefix,
  parseCheckpoint,
  parseEntitlement,
  parseEntry,
  type StoredEntry,
} from "./storageFormat";

export async function readEntries(
  storage: KeyValueStorage,
  userId: string,
): Promise<{ entries: StoredEntry[]; unreadableKeys: string[] }> {
  const prefix = getEntryKeyPrefix(userId);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries: StoredEntry[] = [];
  const unreadableKeys: string[] = [];
  for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
    const entry = parseEntry(text);
    if (entry) entries.push(entry);
    else unreadableKeys.push(key);
  }
  return { entries, unreadableKeys };
}

/** Reads one user's state. An unreadable record is removed, and the next pull restores it. */
export async function loadLocalCopy(storage: KeyValueStorage, userId: string): Promise<LocalCopy> {
  await ensureFormatVersion(storage);
  const { entries, unreadableKeys } = await readEntries(storage, userId);
  const localCopy: LocalCopy = {
    records: createRecordTables(),
    queue: {},
    checkpoint: parseCheckpoint(await storage.getItem(getCheckpointKey(userId))),
    entitlement: parseEntitlement(await storage.getItem(getEntitlementKey(userId))),
  };

  for (const { record, isDirty, rejectionReason } of entries) {
    setRecord(localCopy.records, record);
    if (isDirty) {
      localCopy.queue[getRecordKey(record)] = { type: record.type, id: record.id, rejectionReason };
    }
  }

  if (unreadableKeys.length > 0) {
    localCopy.checkpoint = resetCursor(localCopy.checkpoint);
    await storage.setItem(getCheckpointKey(userId), JSON.stringify(localCopy.checkpoint));
    await storage.multiRemove(unreadableKeys);
  }
  return localCopy;
}

async function ensureFormatVersion(storage: KeyValueStorage): Promise<void> {
  const storedVersion = Number(await storage.getItem(FORMAT_VERSION_KEY));
  if (storedVersion > FORMAT_VERSION) {
    throw new Error(
      `Stored format version ${storedVersion} is newer than the supported ${FORMAT_VERSION}`,
    );
  }
  if (storedVersion !== FORMAT_VERSION) {
    await storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  }
}
