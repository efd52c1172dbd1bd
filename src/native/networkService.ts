import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import type { NetworkService } from "../services/Services";

interface NativeNetworkService extends NetworkService {
  checkIsOnline(): Promise<boolean>;
}

/** `isConnected` is null while the state is unknown, and the store may be reachable then. */
function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNativeNetworkService(): NativeNetworkService {
  // By default, NetInfo polls a Google server to compute `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    checkIsOnline: async () => isOnline(await NetInfo.fetch()),
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}
