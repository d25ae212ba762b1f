import { metresBetween } from "@lednacek/domain/distance";

import type { MapBounds, MapCircle } from "./MapViewProps";

const METRES_PER_DEGREE = metresBetween({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });

export function boundsAround({ lat, lng, radiusM }: MapCircle): MapBounds {
  const latitudeReach = radiusM / METRES_PER_DEGREE;
  const longitudeReach = latitudeReach / Math.cos((lat * Math.PI) / 180);
  return {
    north: Math.min(90, lat + latitudeReach),
    south: Math.max(-90, lat - latitudeReach),
    east: Math.min(180, lng + longitudeReach),
    west: Math.max(-180, lng - longitudeReach),
  };
}
