import { createContext, type PropsWithChildren, type ReactNode, useEffect } from "react";
import { Provider } from "react-redux";
import { useIsForeground } from "@/lib/appState";
import { useRequiredContext } from "@/lib/useRequiredContext";
import { useServices } from "@/services/ServicesContext";
import type { Account } from "./account";
import { startSyncScheduler } from "./syncScheduler";
import { selectUnsyncedCount } from "./syncSelectors";

const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, "AccountProvider");
}

/** Provides `account` and its store, and keeps it in sync while the app is in the foreground. */
export function AccountProvider({
  account,
  children,
}: PropsWithChildren<{ account: Account }>): ReactNode {
  const { networkMonitor } = useServices();
  const isForeground = useIsForeground();
  const { store, syncEngine } = account;

  useEffect(() => {
    if (isForeground) return startSyncScheduler(store, syncEngine, networkMonitor);
    // The system allows a few seconds before it suspends the app: enough to push the last edits.
    if (selectUnsyncedCount(store.getState()) > 0) syncEngine.syncRecords();
  }, [isForeground, store, syncEngine, networkMonitor]);

  return (
    <AccountContext value={account}>
      <Provider store={store}>{children}</Provider>
    </AccountContext>
  );
}
