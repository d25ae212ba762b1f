import type { MapCircle } from "../../device/MapViewProps";

export const WHOLE_COUNTRY: MapCircle = {
  lat: 49.8,
  lng: 15.47,
  radiusM: 250_000,
};

/** The circle, with enough around it to recognise the place. */
export function surroundingsOf(circle: MapCircle): MapCircle {
  return { ...circle, radiusM: circle.radiusM * 1.3 };
}
