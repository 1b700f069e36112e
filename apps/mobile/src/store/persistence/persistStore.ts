import type { KeyValueStorage } from "@/services/types";
import type { AppStore } from "../store";
import { storageWriteFinished } from "../syncStatusSlice";
import { writeChanges } from "./writeChanges";

export interface StorePersistor {
  /** Writes everything that is unsaved, earlier failures included. A failure sets `hasStorageFailed`. */
  flushChanges(): Promise<void>;
  /** Flushes, then writes no more. */
  stopPersisting(): Promise<void>;
}

/** Writes every change of the store's local copy to `storage`, one write at a time. */
export function persistStore(
  store: AppStore,
  storage: KeyValueStorage,
  userId: string,
): StorePersistor {
  let savedCopy = store.getState().localCopy;
  let latestCopy = savedCopy;
  let lastWrite = Promise.resolve();

  async function writeLatestCopy(): Promise<void> {
    const copy = latestCopy;
    try {
      await writeChanges(storage, userId, savedCopy, copy);
      savedCopy = copy;
      store.dispatch(storageWriteFinished({ hasFailed: false }));
    } catch {
      store.dispatch(storageWriteFinished({ hasFailed: true }));
    }
  }

  function flushChanges(): Promise<void> {
    lastWrite = lastWrite.then(writeLatestCopy);
    return lastWrite;
  }

  const unsubscribe = store.subscribe(() => {
    if (store.getState().localCopy === latestCopy) return;
    latestCopy = store.getState().localCopy;
    flushChanges();
  });

  function stopPersisting(): Promise<void> {
    unsubscribe();
    return flushChanges();
  }

  return { flushChanges, stopPersisting };
}
