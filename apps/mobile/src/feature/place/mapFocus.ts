import { metresBetween } from "@lednacek/domain/distance";

import type { MapBounds, MapCircle } from "../../device/MapViewProps";

export const WHOLE_COUNTRY: MapCircle = {
  lat: 49.8,
  lng: 15.47,
  radiusM: 250_000,
};

/** On a wider map a fingertip covers more than a check-in radius. */
const WIDEST_EXACT_VIEW_M = 3000;
const ZOOM_STEP = 10;

/** The circle, with enough around it to recognise the place. */
export function surroundingsOf(circle: MapCircle): MapCircle {
  return { ...circle, radiusM: circle.radiusM * 1.3 };
}

export function metresAcross({ north, south, east, west }: MapBounds): number {
  const lat = (north + south) / 2;
  return metresBetween({ lat, lng: 0 }, { lat, lng: 1 }) * (east - west);
}

/** Where to zoom after a tap on a map too wide to aim on. Null when it is close enough. */
export function closerLookAt(
  circle: MapCircle,
  view: MapBounds,
): MapCircle | null {
  const widthM = metresAcross(view);
  if (widthM <= WIDEST_EXACT_VIEW_M) return null;
  const radiusM = Math.max(circle.radiusM, widthM / 2 / ZOOM_STEP);
  return { ...circle, radiusM };
}
