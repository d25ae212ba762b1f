import { metresBetween, type Point } from "@lednacek/domain/distance";
import type { FoundActivity } from "@lednacek/types/discover";

import type { MapCircle } from "../../device/MapViewProps";

const SAME_SPOT_M = 30;
const MAX_NEIGHBOURS = 2;

/** The region goes to the server, so it is centred on a coarse grid and not on the user. */
export function districtAround({ lat, lng }: Point): MapCircle {
  const coarse = (degrees: number) => Math.round(degrees * 10) / 10;
  return { lat: coarse(lat), lng: coarse(lng), radiusM: 15_000 };
}

/** Groups share a beach, and then one pin covers the others. */
export function activitiesUnderPin(
  activities: FoundActivity[],
  pinId: string | undefined,
): FoundActivity[] {
  const pinned = activities.find(({ id }) => id === pinId);
  if (!pinned) return [];
  const neighbours = activities.filter(
    (other) => other !== pinned && metresBetween(other, pinned) <= SAME_SPOT_M,
  );
  return [pinned, ...neighbours.slice(0, MAX_NEIGHBOURS)];
}
