import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { PickedFile, PickedPhoto } from "../Device";
import { fitPhoto, PHOTO_QUALITY } from "../photoSize";

declare global {
  // React Native takes a local file as a part, which the DOM's types do not know.
  interface FormData {
    append(
      name: string,
      file: { uri: string; name: string; type: string },
    ): void;
  }
}

export async function pickPhotos(limit: number): Promise<PickedFile[]> {
  // The system's own picker needs no permission.
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });

  const files: PickedFile[] = [];
  // Older Android pickers ignore the limit. One at a time: a decoded photo can take 200 MB.
  for (const asset of assets?.slice(0, limit) ?? []) {
    files.push(await toJpeg(asset.uri).catch((): PickedFile => "unreadable"));
  }
  return files;
}

/** Encoding anew also converts HEIC and leaves the GPS tags behind. */
async function toJpeg(source: string): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(source);
  // Measured once upright, since the picker's size may be that of the photo on its side.
  const upright = await context.renderAsync();
  const resized = await context.resize(fitPhoto(upright)).renderAsync();
  const { uri, width, height } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_QUALITY,
  });
  for (const bitmap of [context, upright, resized]) bitmap.release();

  return {
    uri,
    width,
    height,
    toFormData(partName) {
      const form = new FormData();
      // XMLHttpRequest, which axios prefers, streams such a part from disk and reports progress.
      form.append(partName, { uri, name: "photo.jpg", type: "image/jpeg" });
      return form;
    },
  };
}
