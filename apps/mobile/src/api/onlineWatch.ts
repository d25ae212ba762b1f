import { onlineManager } from "@tanstack/react-query";
import axios from "axios";

import type { Device } from "../device/Device";
import { TIMEOUT_MS } from "./apiClient";

const CHECK_AGAIN_MS = 3000;

/** Any reply counts: a server that answers with an error is still within reach. */
async function isReachable(apiUrl: string): Promise<boolean> {
  try {
    await axios.get("/health", {
      baseURL: apiUrl,
      timeout: TIMEOUT_MS,
      validateStatus: () => true,
    });
    return true;
  } catch {
    return false;
  }
}

/** The app is offline without a network, and on one that does not lead to the server. */
export function makeOnlineWatch(apiUrl: string) {
  let hasNetwork = false;
  let nextCheck: ReturnType<typeof setTimeout> | undefined;

  function follow(network: Device["network"]): () => void {
    hasNetwork = true;
    const unsubscribe = network.subscribe((isConnected) => {
      hasNetwork = isConnected;
      onlineManager.setOnline(isConnected);
    });
    return () => {
      hasNetwork = false;
      clearTimeout(nextCheck);
      unsubscribe();
    };
  }

  /** One lost call may be chance, so the server is asked again before saving is disabled. */
  async function checkServer(): Promise<void> {
    const isOnline = hasNetwork && (await isReachable(apiUrl));
    if (!hasNetwork) return;
    onlineManager.setOnline(isOnline);
    clearTimeout(nextCheck);
    if (!isOnline) nextCheck = setTimeout(checkServer, CHECK_AGAIN_MS);
  }

  return { follow, checkServer };
}
