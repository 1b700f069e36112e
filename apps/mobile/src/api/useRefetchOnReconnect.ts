import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccount } from "@/sync/AccountProvider";
import { hasErrorCode } from "./apiClient";

/**
 * Refetches a query that could not reach the server, once a later sync has reached it.
 * Unlike the network monitor, this also detects the end of a server outage or of a weak signal.
 */
export function useRefetchOnReconnect({ error, refetch }: UseQueryResult): void {
  const { store } = useAccount();

  useEffect(() => {
    if (!hasErrorCode(error, "unreachable")) return;
    const getSyncTimeMs = (): number | null => store.getState().localCopy.checkpoint.lastSyncTimeMs;
    const previousSyncTimeMs = getSyncTimeMs();
    return store.subscribe(() => {
      if (getSyncTimeMs() !== previousSyncTimeMs) refetch({ cancelRefetch: false });
    });
  }, [error, refetch, store]);
}
