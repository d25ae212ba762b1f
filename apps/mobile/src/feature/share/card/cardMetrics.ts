import { PixelRatio } from "react-native";

import type { PixelSize } from "../../../device/Device";

export const IMAGE_FORMATS = ["post", "story"] as const;
export type ImageFormat = (typeof IMAGE_FORMATS)[number];

export const IMAGE_PIXELS: Record<ImageFormat, PixelSize> = {
  post: { width: 1080, height: 1350 },
  story: { width: 1080, height: 1920 },
};

/** The card is designed in units, 360 to its width. */
const PIXELS_PER_UNIT = 3;
export const EDGE = 24;
export const TEXT_WIDTH = 360 - 2 * EDGE;
/** Above and below the text. A story leaves room for the controls that apps lay over it. */
export const MARGINS: Record<ImageFormat, number> = { post: EDGE, story: 84 };

/**
 * Turns units into this phone's points, so that the card has exactly the image's pixels.
 * Android would blur a smaller view by stretching it.
 */
export function points(units: number): number {
  return (units * PIXELS_PER_UNIT) / PixelRatio.get();
}

export function cardSize(format: ImageFormat): {
  width: number;
  height: number;
} {
  const { width, height } = IMAGE_PIXELS[format];
  return { width: width / PixelRatio.get(), height: height / PixelRatio.get() };
}
