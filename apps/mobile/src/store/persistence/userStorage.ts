import type { KeyValueStorage } from "@/services/types";
import { resetCursor } from "../localCopy";
import { readEntries } from "./loadLocalCopy";
import {
  getCheckpointKey,
  getEntryKey,
  getKeyOwnerId,
  parseCheckpoint,
  serializeEntry,
} from "./storageFormat";

/** Removes what is stored for `userId`, except `retainedKeys`. */
export async function removeUserData(
  storage: KeyValueStorage,
  userId: string,
  retainedKeys: ReadonlySet<string> = new Set(),
): Promise<void> {
  // The cursor is removed first, so that an interrupted removal is followed by a complete pull.
  await storage.removeItem(getCheckpointKey(userId));
  const keys = (await storage.getAllKeys()).filter(
    (key) => getKeyOwnerId(key) === userId && !retainedKeys.has(key),
  );
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Removes what the server also has. Dirty records stay for the user's next sign-in. */
export async function removeSyncedData(storage: KeyValueStorage, userId: string): Promise<void> {
  const { entries } = await readEntries(storage, userId);
  const dirtyKeys = entries
    .filter((entry) => entry.isDirty)
    .map((entry) => getEntryKey(userId, entry.record));
  await removeUserData(storage, userId, new Set(dirtyKeys));
}

/**
 * Removes other users' synced data, and queues all of this user's records for a push followed by a
 * complete pull. That returns to the server whatever it lost in a restore from a backup.
 */
export async function prepareStorageForSignIn(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  for (const ownerId of new Set((await storage.getAllKeys()).map(getKeyOwnerId))) {
    if (ownerId !== undefined && ownerId !== userId) await removeSyncedData(storage, ownerId);
  }

  const checkpoint = parseCheckpoint(await storage.getItem(getCheckpointKey(userId)));
  const { entries } = await readEntries(storage, userId);
  await storage.multiSet([
    [getCheckpointKey(userId), JSON.stringify(resetCursor(checkpoint))],
    ...entries.map(({ record }) =>
      serializeEntry(userId, { record, isDirty: true, rejectionReason: null }),
    ),
  ]);
}
