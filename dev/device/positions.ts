import type { Point } from "@lednacek/domain/distance";
import type { LocationAnswer } from "@lednacek/mobile/src/device/Device";
import { boundsAround } from "@lednacek/mobile/src/device/mapBounds";

export function northOf({ lat, lng }: Point, metres: number): Point {
  return { lat: boundsAround({ lat, lng, radiusM: metres }).north, lng };
}

export function fixAt({ lat, lng }: Point, accuracy = 10): LocationAnswer {
  return { kind: "fix", lat, lng, accuracy };
}
