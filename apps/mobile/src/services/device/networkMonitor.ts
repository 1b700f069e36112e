import NetInfo from "@react-native-community/netinfo";
import type { NetworkMonitor } from "../types";

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // Unconfigured, NetInfo polls a Google URL. `configure` must precede every subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => {
        listener(state.isConnected !== false && state.isInternetReachable !== false);
      }),
  };
}
