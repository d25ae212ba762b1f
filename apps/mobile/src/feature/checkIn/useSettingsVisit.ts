import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useDevice } from "../../device/DeviceContext";

/**
 * Gives what opens the phone's settings, and calls `onReturn` when the user is back from them.
 * Not on every return to the app: Android counts its own permission dialog as one.
 */
export function useSettingsVisit(onReturn: () => void): () => void {
  const { links } = useDevice();
  const [isAway, setIsAway] = useState(false);

  useEffect(() => {
    if (!isAway) return;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      setIsAway(false);
      onReturn();
    });
    return () => subscription.remove();
  }, [isAway, onReturn]);

  return () => {
    setIsAway(true);
    links.openSettings();
  };
}
