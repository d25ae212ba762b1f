import type { Point } from "@lednacek/domain/distance";
import type { LocationAnswer } from "@lednacek/mobile/src/device/Device";

import { BRANIK } from "../../seed/places";
import { makeStore } from "../channel";
import { fixAt, northOf } from "../positions";
import { WHEREABOUTS_KEY } from "./storageKeys";

export type LocationMode =
  "atPin" | "farAway" | "typed" | Exclude<LocationAnswer["kind"], "fix">;

type Whereabouts = { mode: LocationMode; pin: Point; typed: Point };

const FAR_AWAY_M = 2000;

function readWhereabouts(): Whereabouts {
  const stored = JSON.parse(localStorage.getItem(WHEREABOUTS_KEY) ?? "{}");
  return { mode: "atPin", pin: BRANIK, typed: BRANIK, ...stored };
}

export const whereaboutsStore = makeStore(readWhereabouts());

export function changeWhereabouts(change: Partial<Whereabouts>): void {
  const changed = { ...readWhereabouts(), ...change };
  localStorage.setItem(WHEREABOUTS_KEY, JSON.stringify(changed));
  whereaboutsStore.set(changed);
}

export async function getFix(): Promise<LocationAnswer> {
  const { mode, pin, typed } = readWhereabouts();
  if (mode === "atPin") return fixAt(pin);
  if (mode === "farAway") return fixAt(northOf(pin, FAR_AWAY_M));
  if (mode === "typed") return fixAt(typed);
  return { kind: mode };
}
