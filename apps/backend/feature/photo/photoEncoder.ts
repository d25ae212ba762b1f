import { t } from "@lednacek/i18n";
import sharp from "sharp";

import { oneAtATime } from "../../oneAtATime";
import { invalid } from "../../refusal";

type EncodedPhoto = { bytes: Uint8Array; width: number; height: number };

// The app sends at most 1920 × 1920. Unpacking a camera's original can take hundreds of megabytes.
const MAX_MEGAPIXELS = 4;
// JPEG, PNG and WebP. sharp reads more, SVG for one, so nothing else is shown to it.
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// No photo is read twice, and one thread leaves the other cores to check-ins.
sharp.cache(false);
sharp.concurrency(1);

function refuseAsNoPhoto(): never {
  throw invalid({ photo: t("photo:refusal.notPhoto") });
}

async function reencode(file: Blob): Promise<EncodedPhoto> {
  const original = Buffer.from(await file.arrayBuffer());
  if (!PHOTO_SIGNATURE.test(original.toString("latin1", 0, 12)))
    refuseAsNoPhoto();

  // Some cameras' JPEGs raise a harmless warning. A file that was cut short is still an error.
  const image = sharp(original, { limitInputPixels: false, failOn: "error" });
  const { width, height, depth } = await image
    .metadata()
    .catch(refuseAsNoPhoto);
  if (width * height > MAX_MEGAPIXELS * 1_000_000)
    throw invalid({
      photo: t("photo:refusal.tooManyPixels", { max: MAX_MEGAPIXELS }),
    });
  // 16 bits a colour would double the memory, and the app never sends them.
  if (depth !== "uchar") throw invalid({ photo: t("photo:refusal.tooDeep") });

  const { data, info } = await image
    .rotate()
    .flatten({ background: "white" })
    // Optimised coding would hold the whole photo in memory.
    .jpeg({ quality: 82, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsNoPhoto);
  return { bytes: data, width: info.width, height: info.height };
}

/** Makes upright JPEGs without metadata, one at a time, so that only one is ever unpacked in memory. */
export function makePhotoEncoder() {
  return oneAtATime(reencode);
}
