import type { Region } from "react-native-maps";

import type { MapBounds, MapCircle } from "../MapViewProps";
import { boundsAround } from "../mapBounds";

const MARGIN = 1.25;

export function regionAround(circle: MapCircle): Region {
  const { north, south, east, west } = boundsAround(circle);
  return {
    latitude: circle.lat,
    longitude: circle.lng,
    latitudeDelta: (north - south) * MARGIN,
    longitudeDelta: (east - west) * MARGIN,
  };
}

/** Zoomed far out, a region reaches past the globe's edges. The bounds stop there. */
export function boundsOf({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapBounds {
  return {
    north: Math.min(90, latitude + latitudeDelta / 2),
    south: Math.max(-90, latitude - latitudeDelta / 2),
    east: Math.min(180, longitude + Math.abs(longitudeDelta) / 2),
    west: Math.max(-180, longitude - Math.abs(longitudeDelta) / 2),
  };
}
