import * as SecureStore from "expo-secure-store";

import type { TextStore } from "../Device";

export function makeSecureStore(key: string): TextStore {
  return {
    // A value that the phone can no longer decrypt is as good as gone.
    read: () => SecureStore.getItemAsync(key).catch(() => null),
    write: (text) =>
      SecureStore.setItemAsync(key, text, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    clear: () => SecureStore.deleteItemAsync(key),
  };
}
