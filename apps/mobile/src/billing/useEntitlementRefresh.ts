import { useEffect } from "react";
import { useIsForeground } from "@/lib/appState";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { useAccount } from "@/sync/AccountProvider";
import { selectIsOffline } from "@/sync/syncSelectors";
import { refreshEntitlement } from "./entitlement";

/** Refreshes the entitlement on mount, on return to the foreground and on reconnection. */
export function useEntitlementRefresh(): void {
  const account = useAccount();
  const { billing } = useServices();
  const isForeground = useIsForeground();
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    if (isForeground && !isOffline) refreshEntitlement(account, billing);
  }, [isForeground, isOffline, account, billing]);
}
