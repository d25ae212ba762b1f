import type { PickedPhoto } from "@lednacek/mobile/src/device/Device";

import { blobPhoto } from "./blobPhoto";

const TEAL_JPEG = Buffer.from(
  "/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAADAAQDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAf/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABQb/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCeAGkU/9k=",
  "base64",
);

/** A tiny real JPEG. Give it other content to pick a file that is no photo. */
export function testPhoto(content: BlobPart = TEAL_JPEG): PickedPhoto {
  return blobPhoto(
    new Blob([content], { type: "image/jpeg" }),
    `file:///photos/${crypto.randomUUID()}.jpg`,
    { width: 4, height: 3 },
  );
}
