import type { Point } from "@lednacek/domain/distance";
import type { PixelSize } from "@lednacek/mobile/src/device/Device";
import type { MapCircle } from "@lednacek/mobile/src/device/MapViewProps";
import { boundsAround } from "@lednacek/mobile/src/device/mapBounds";

export type Projection = ReturnType<typeof makeProjection>;

const MARGIN = 1.25;

/** Converts between the globe and the pixels of a map that shows `camera` whole. */
export function makeProjection(
  camera: MapCircle,
  { width, height }: PixelSize,
) {
  const metresPerPixel =
    (2 * MARGIN * camera.radiusM) / Math.min(width, height);
  const reach = (pixels: number) =>
    boundsAround({ ...camera, radiusM: (pixels / 2) * metresPerPixel });
  const { north, south } = reach(height);
  const { east, west } = reach(width);

  return {
    metresPerPixel,
    bounds: { north, south, east, west },
    toPixel: ({ lat, lng }: Point) => ({
      x: ((lng - west) / (east - west)) * width,
      y: ((north - lat) / (north - south)) * height,
    }),
    toPoint: (x: number, y: number): Point => ({
      lat: north - (y / height) * (north - south),
      lng: west + (x / width) * (east - west),
    }),
  };
}
