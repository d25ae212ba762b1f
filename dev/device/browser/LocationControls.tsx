// biome-ignore-all lint/correctness/noReactNativeRawText: this is HTML, for the browser only.
import type { Point } from "@lednacek/domain/distance";
import { useSyncExternalStore } from "react";

import {
  changeWhereabouts,
  type LocationMode,
  whereaboutsStore,
} from "./browserLocation";

const MODES: [LocationMode, string][] = [
  ["atPin", "At the pin"],
  ["farAway", "2 km away"],
  ["denied", "Denied"],
  ["approximate", "Approximate"],
  ["servicesOff", "Services off"],
  ["timedOut", "No fix"],
  ["typed", "At these coordinates"],
];

const writePoint = ({ lat, lng }: Point) =>
  `${lat.toFixed(4)}, ${lng.toFixed(4)}`;

export function LocationControls() {
  const { subscribe, get } = whereaboutsStore;
  const whereabouts = useSyncExternalStore(subscribe, get);

  function typeCoordinates(text: string) {
    const [lat, lng] = text.match(/-?\d+(\.\d+)?/g)?.map(Number) ?? [];
    if (lat === undefined || lng === undefined) return;
    changeWhereabouts({ mode: "typed", typed: { lat, lng } });
  }

  return (
    <fieldset>
      <legend>Location</legend>
      {MODES.map(([mode, label]) => (
        <label key={mode}>
          <input
            type="radio"
            name="location"
            checked={mode === whereabouts.mode}
            onChange={() => changeWhereabouts({ mode })}
          />
          {label}
        </label>
      ))}
      <input
        type="text"
        aria-label="Coordinates"
        defaultValue={writePoint(whereabouts.typed)}
        onChange={(event) => typeCoordinates(event.target.value)}
      />
      <p>
        The pin is the last one that a map showed with its radius:{" "}
        {writePoint(whereabouts.pin)}
      </p>
    </fieldset>
  );
}
