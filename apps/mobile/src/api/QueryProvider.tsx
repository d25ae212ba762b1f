import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { makeQueryClient } from "./queryClient";

/** Holds the cache, and tells it when the app comes back from the background. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const [queryClient] = useState(makeQueryClient);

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
