import { useSyncExternalStore } from "react";

import { useConnection } from "./ApiContext";

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** The server's time to the minute, as `2027-01-09T08:00:00+01:00`. Renders again each minute. */
export function usePragueNow(): string {
  const { clock } = useConnection();
  return useSyncExternalStore(everySecond, clock.currentMinute);
}
