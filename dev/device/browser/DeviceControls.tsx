// biome-ignore-all lint/correctness/noReactNativeRawText: this is HTML, for the browser only.
import { useSyncExternalStore } from "react";

import type { Controls } from "./browserDevice";
import { LocationControls } from "./LocationControls";

export function DeviceControls({ controls }: { controls: Controls }) {
  const { online, lastHandedOver } = controls;
  const isOnline = useSyncExternalStore(online.subscribe, online.get);
  const handedOver = useSyncExternalStore(
    lastHandedOver.subscribe,
    lastHandedOver.get,
  );

  return (
    <aside
      className="device-controls"
      lang="en"
      aria-label="The phone's stand-ins"
    >
      <LocationControls />
      <fieldset>
        <legend>Network</legend>
        <label>
          <input
            type="checkbox"
            checked={!isOnline}
            onChange={() => online.set(!isOnline)}
          />
          Offline
        </label>
      </fieldset>
      <fieldset>
        <legend>Incoming link</legend>
        <input
          type="text"
          aria-label="Link to open"
          placeholder="lednacek://… and Enter"
          onKeyDown={(event) => {
            if (event.key === "Enter")
              controls.openLink(event.currentTarget.value);
          }}
        />
      </fieldset>
      <output>{handedOver}</output>
    </aside>
  );
}
