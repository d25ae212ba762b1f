import { metresBetween, type Point } from "@lednacek/domain/distance";
import type { FoundActivity } from "@lednacek/types/discover";

import type { MapBounds, MapCircle } from "../../device/MapViewProps";
import { metresAcross } from "../place/mapFocus";

/** About how many pins fit side by side on a phone. */
const PINS_ACROSS = 16;

/** The region goes to the server, so it is centred on a coarse grid and not on the user. */
export function districtAround({ lat, lng }: Point): MapCircle {
  const coarse = (degrees: number) => Math.round(degrees * 10) / 10;
  return { lat: coarse(lat), lng: coarse(lng), radiusM: 15_000 };
}

/** A pin covers its neighbours: on the same beach, or in the same town when zoomed out. */
export function activitiesUnderPin(
  activities: FoundActivity[],
  pinId: string | undefined,
  region: MapBounds | null,
): FoundActivity[] {
  const pinned = activities.find(({ id }) => id === pinId);
  if (!pinned || !region) return [];
  const pinWidthM = metresAcross(region) / PINS_ACROSS;
  const neighbours = activities.filter(
    (other) => other !== pinned && metresBetween(other, pinned) <= pinWidthM,
  );
  return [pinned, ...neighbours];
}
