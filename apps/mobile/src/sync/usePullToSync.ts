import type { ListProps } from "@/components/lists/List";
import { useManualSync } from "./useManualSync";

/** Returns the props that make a list sync on pull to refresh. */
export function usePullToSync(): Pick<ListProps<unknown>, "isRefreshing" | "onRefresh"> {
  const { isSyncing, startSync } = useManualSync();
  return { isRefreshing: isSyncing, onRefresh: startSync };
}
