export type Point = { lat: number; lng: number };

const EARTH_RADIUS_M = 6_371_000;

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance. */
export function metresBetween(first: Point, second: Point): number {
  const haversine =
    Math.sin(radians(second.lat - first.lat) / 2) ** 2 +
    Math.cos(radians(first.lat)) *
      Math.cos(radians(second.lat)) *
      Math.sin(radians(second.lng - first.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
