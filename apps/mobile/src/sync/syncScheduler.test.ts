import { buildGearItem } from "@tareline/core/test";
import { openTestAccount } from "@test/testAccount";
import { saveRecords } from "@/store/recordActions";
import { startSyncScheduler } from "./syncScheduler";

/** Starts a scheduler at time 0, and records the time of each sync. */
async function startScheduler({ isReachable }) {
  jest.useFakeTimers({ now: 0 });
  const { store, services } = await openTestAccount();
  const syncTimesMs = [];
  const syncEngine = {
    async syncRecords() {
      syncTimesMs.push(Date.now());
      return isReachable;
    },
  };
  const stopScheduler = startSyncScheduler(store, syncEngine, services.networkMonitor);
  return { store, networkMonitor: services.networkMonitor, syncTimesMs, stopScheduler };
}

describe("startSyncScheduler", () => {
  it("syncs at once and then every 20 s", async () => {
    const { syncTimesMs } = await startScheduler({ isReachable: true });

    await jest.advanceTimersByTimeAsync(40_000);

    expect(syncTimesMs).toEqual([0, 20_000, 40_000]);
  });

  it("syncs shortly after an edit", async () => {
    const { store, syncTimesMs } = await startScheduler({ isReachable: true });

    store.dispatch(saveRecords([buildGearItem()]));
    await jest.advanceTimersByTimeAsync(1000);

    expect(syncTimesMs).toEqual([0, 800]);
  });

  it("doubles the delay after each failure, up to 30 s", async () => {
    const { syncTimesMs } = await startScheduler({ isReachable: false });

    await jest.advanceTimersByTimeAsync(90_000);

    expect(syncTimesMs).toEqual([0, 2000, 6000, 14_000, 30_000, 60_000, 90_000]);
  });

  it("syncs on reconnection", async () => {
    const { networkMonitor, syncTimesMs } = await startScheduler({ isReachable: true });
    networkMonitor.emitChange(false);
    await jest.advanceTimersByTimeAsync(500);

    networkMonitor.emitChange(true);
    await jest.advanceTimersByTimeAsync(500);

    expect(syncTimesMs).toEqual([0, 500]);
  });

  it("does not sync after it is stopped", async () => {
    const { stopScheduler, syncTimesMs } = await startScheduler({ isReachable: true });

    stopScheduler();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(syncTimesMs).toEqual([0]);
  });
});
