import { MAX_PUSH_RECORD_COUNT, RECORD_TYPES } from "@tareline/core";
import { type ApiClient, ApiError } from "@/api/apiClient";
import type { SyncRecord } from "@/api/schema.generated";
import { pullRecords, pushRecords } from "@/api/syncApi";
import type { CrashReporter } from "@/services/types";
import type { LocalCopy } from "@/store/localCopy";
import { batchPushed, clockOffsetMeasured, pagePulled } from "@/store/localCopySlice";
import type { StorePersistor } from "@/store/persistence/persistStore";
import type { AppStore } from "@/store/store";
import { connectivityChanged } from "@/store/syncStatusSlice";

export interface SyncEngine {
  /**
   * Pushes the queue, then pulls, and resolves to whether both succeeded. Syncs never overlap:
   * calls made during one share the next, which therefore includes the callers' edits.
   */
  syncRecords(): Promise<boolean>;
}

interface SyncEngineDependencies {
  store: AppStore;
  api: ApiClient;
  persistor: StorePersistor;
  crashReporter: CrashReporter;
  getTimeMs(): number;
}

/** After a longer round trip, as when the app is suspended during it, `serverTime` is stale. */
const MAX_CLOCK_ROUND_TRIP_MS = 15_000;

/** Returns the dirty records in push order: parents first, and within a type deletions first. */
function listQueuedRecords({ queue, records }: LocalCopy, includesRejected: boolean): SyncRecord[] {
  return Object.values(queue)
    .filter((entry) => includesRejected || entry.rejectionReason === null)
    .flatMap((entry) => records[entry.type].get(entry.id) ?? [])
    .sort(
      (left, right) =>
        RECORD_TYPES.indexOf(left.type) - RECORD_TYPES.indexOf(right.type) ||
        Number(right.deleted) - Number(left.deleted),
    );
}

export function createSyncEngine({
  store,
  api,
  persistor,
  crashReporter,
  getTimeMs,
}: SyncEngineDependencies): SyncEngine {
  let lastSync = Promise.resolve(true);
  let pendingSync: Promise<boolean> | null = null;
  let handledPushRequestCount: number | null = null;

  async function pushQueue(): Promise<void> {
    const { localCopy, syncStatus } = store.getState();
    const includesRejected = syncStatus.pushRequestCount !== handledPushRequestCount;
    const queuedRecords = listQueuedRecords(localCopy, includesRejected);
    for (let index = 0; index < queuedRecords.length; index += MAX_PUSH_RECORD_COUNT) {
      const records = queuedRecords.slice(index, index + MAX_PUSH_RECORD_COUNT);
      store.dispatch(batchPushed(await pushRecords(api, { records })));
    }
    handledPushRequestCount = syncStatus.pushRequestCount;
  }

  async function pullChanges(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const since = store.getState().localCopy.checkpoint.cursor;
      const requestTimeMs = getTimeMs();
      const page = await pullRecords(api, since);
      const responseTimeMs = getTimeMs();
      if (responseTimeMs - requestTimeMs <= MAX_CLOCK_ROUND_TRIP_MS) {
        store.dispatch(clockOffsetMeasured(Date.parse(page.serverTime) - responseTimeMs));
      }
      store.dispatch(pagePulled({ since, page, timeMs: responseTimeMs }));
      hasMore = page.hasMore;
    }
  }

  async function runSync(): Promise<boolean> {
    pendingSync = null;
    // Repeats a failed storage write, which offline would otherwise wait for the next edit.
    persistor.flushChanges();
    try {
      await pushQueue();
      await pullChanges();
      store.dispatch(connectivityChanged({ isOffline: false }));
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.reportError(error);
      store.dispatch(connectivityChanged({ isOffline: true }));
      return false;
    }
  }

  return {
    syncRecords() {
      pendingSync ??= lastSync.then(runSync);
      lastSync = pendingSync;
      return lastSync;
    },
  };
}
