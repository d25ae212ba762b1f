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
  let networkChanges = 0;
  let nextCheck: ReturnType<typeof setTimeout> | undefined;

  function changeNetwork(isConnected: boolean): void {
    hasNetwork = isConnected;
    networkChanges += 1;
    clearTimeout(nextCheck);
  }

  function follow(network: Device["network"]): () => void {
    changeNetwork(true);
    const unsubscribe = network.subscribe((isConnected) => {
      changeNetwork(isConnected);
      onlineManager.setOnline(isConnected);
    });
    return () => {
      changeNetwork(false);
      unsubscribe();
    };
  }

  /** One lost call may be chance, so the server is asked again before saving is disabled. */
  async function checkServer(): Promise<void> {
    if (!hasNetwork) return;
    const changesBefore = networkChanges;
    const isOnline = await isReachable(apiUrl);
    // The answer is about a network that the phone has left.
    if (networkChanges !== changesBefore) return;

    onlineManager.setOnline(isOnline);
    clearTimeout(nextCheck);
    if (!isOnline) nextCheck = setTimeout(checkServer, CHECK_AGAIN_MS);
  }

  return { follow, checkServer };
}
