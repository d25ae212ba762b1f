import NetInfo from "@react-native-community/netinfo";

import type { Device } from "../Device";

export function makeNetwork(): Device["network"] {
  // On iOS the library would otherwise call a Google server every minute. Without that
  // probe `isInternetReachable` stays false, so only `isConnected` can be read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}
