import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { useDevice } from "../device/DeviceContext";
import { makeQueryClient } from "./queryClient";

/** Holds the cache, and tells it when the connection or the app comes back. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { network } = useDevice();
  const [queryClient] = useState(makeQueryClient);

  useEffect(
    () => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      // iOS is "inactive" under every system dialog, which is no reason to reload.
      focusManager.setFocused(state === "background" ? false : undefined),
    );
    return () => subscription.remove();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
