import * as SecureStore from "expo-secure-store";

import type { Device } from "../Device";

const KEY = "sign-in-token";

export const tokenStore: Device["tokenStore"] = {
  // A value that the phone can no longer decrypt means signing in again.
  read: () => SecureStore.getItemAsync(KEY).catch(() => null),
  write: (token) =>
    SecureStore.setItemAsync(KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
