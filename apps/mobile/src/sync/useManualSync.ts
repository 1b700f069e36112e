import { useState } from "react";
import { pushRequested } from "@/store/syncStatusSlice";
import { useAccount } from "./AccountProvider";

interface ManualSync {
  isSyncing: boolean;
  startSync(): Promise<void>;
}

/** A sync that the user requests and waits for. It also sends the rejected records again. */
export function useManualSync(): ManualSync {
  const { store, syncEngine } = useAccount();
  const [isSyncing, setIsSyncing] = useState(false);

  async function startSync(): Promise<void> {
    setIsSyncing(true);
    store.dispatch(pushRequested());
    await syncEngine.syncRecords();
    setIsSyncing(false);
  }

  return { isSyncing, startSync };
}
