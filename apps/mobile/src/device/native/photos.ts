import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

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
  // One at a time: a decoded photo can take 200 MB.
  for (const asset of assets ?? []) {
    files.push(await shrink(asset).catch((): PickedFile => "unreadable"));
  }
  return files;
}

/** In Android's JPEG, what was transparent turns black. WebP keeps it for the server to whiten. */
function formatFor({ mimeType }: ImagePicker.ImagePickerAsset): SaveFormat {
  const mayTurnBlack = Platform.OS === "android" && mimeType === "image/png";
  return mayTurnBlack ? SaveFormat.WEBP : SaveFormat.JPEG;
}

/** Encoding anew also converts HEIC and leaves the GPS tags behind. */
async function shrink(
  asset: ImagePicker.ImagePickerAsset,
): Promise<PickedPhoto> {
  const format = formatFor(asset);
  const context = ImageManipulator.manipulate(asset.uri);
  // Measured once upright, since the picker's size may be that of the photo on its side.
  const upright = await context.renderAsync();
  const resized = await context.resize(fitPhoto(upright)).renderAsync();
  const { uri, width, height } = await resized.saveAsync({
    format,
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
      form.append(partName, {
        uri,
        name: `photo.${format}`,
        type: `image/${format}`,
      });
      return form;
    },
  };
}
