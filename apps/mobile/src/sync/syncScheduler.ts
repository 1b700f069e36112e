import type { NetworkMonitor } from "@/services/types";
import type { AppStore } from "@/store/store";
import { connectivityChanged } from "@/store/syncStatusSlice";
import type { SyncEngine } from "./syncEngine";

const EDIT_DEBOUNCE_MS = 800;
const POLL_INTERVAL_MS = 20_000;
const INITIAL_BACKOFF_MS = 2000;
/** With the poll interval, this brings an edit to another device within a minute of a recovery. */
const MAX_BACKOFF_MS = 30_000;

/**
 * Syncs now, after each edit, on reconnection and periodically, with backoff after a failure.
 * Returns the function that stops it.
 */
export function startSyncScheduler(
  store: AppStore,
  syncEngine: SyncEngine,
  networkMonitor: NetworkMonitor,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let failureCount = 0;
  let { pushRequestCount } = store.getState().syncStatus;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(runSync, delayMs);
  }

  async function runSync(): Promise<void> {
    timer = undefined;
    const hasSucceeded = await syncEngine.syncRecords();
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    if (!isStopped && timer === undefined) {
      scheduleSync(hasSucceeded ? POLL_INTERVAL_MS : backoffMs);
    }
  }

  const unsubscribeFromStore = store.subscribe(() => {
    if (store.getState().syncStatus.pushRequestCount === pushRequestCount) return;
    pushRequestCount = store.getState().syncStatus.pushRequestCount;
    scheduleSync(EDIT_DEBOUNCE_MS);
  });

  const unsubscribeFromNetwork = networkMonitor.subscribe((isConnected) => {
    if (!isConnected) store.dispatch(connectivityChanged({ isOffline: true }));
    else if (store.getState().syncStatus.isOffline) scheduleSync(0);
  });

  runSync();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeFromStore();
    unsubscribeFromNetwork();
  };
}
