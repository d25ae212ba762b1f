import type {
  PickedFile,
  PickedPhoto,
  PixelSize,
  SharedFile,
} from "@lednacek/mobile/src/device/Device";
import { fitPhoto, PHOTO_QUALITY } from "@lednacek/mobile/src/device/photoSize";
import { toPng } from "html-to-image";
import type { View } from "react-native";

import { blobPhoto } from "../blobPhoto";

export async function pickPhotos(limit: number): Promise<PickedFile[]> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = "image/*";
  input.multiple = limit > 1;
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const files = [...(input.files ?? [])].slice(0, limit);
  return Promise.all(
    files.map((file) => resize(file).catch((): PickedFile => "unreadable")),
  );
}

async function resize(file: File): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file);
  const size = fitPhoto(bitmap);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The browser cannot draw the photo.");
  // A JPEG would show whatever is transparent as black.
  context.fillStyle = "white";
  context.fillRect(0, 0, size.width, size.height);
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  const jpeg = await canvas.convertToBlob({
    type: "image/jpeg",
    quality: PHOTO_QUALITY,
  });
  return blobPhoto(jpeg, URL.createObjectURL(jpeg), size);
}

export async function capture(view: View, size: PixelSize): Promise<string> {
  if (!(view instanceof HTMLElement))
    throw new Error("The view is not on the page.");
  return toPng(view, {
    canvasWidth: size.width,
    canvasHeight: size.height,
    pixelRatio: 1,
  });
}

function download(name: string, uri: string): void {
  const link = document.createElement("a");
  link.href = uri;
  link.download = name;
  link.click();
}

export function downloadImage(uri: string): void {
  download("lednacek.png", uri);
}

export function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const blob = new Blob([new Uint8Array(bytes)], { type: mimeType });
  download(name, URL.createObjectURL(blob));
}
