import type { PixelSize } from "./Device";

// Enough to fill a story image, and quick to upload from a river bank.
const LONGEST_SIDE = 1920;

export const PHOTO_QUALITY = 0.8;

/** The size at which a picked photo is uploaded. A small one is not enlarged. */
export function fitPhoto({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
