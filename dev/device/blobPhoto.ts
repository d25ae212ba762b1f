import type {
  PickedPhoto,
  PixelSize,
} from "@lednacek/mobile/src/device/Device";

export function blobPhoto(
  blob: Blob,
  uri: string,
  size: PixelSize,
): PickedPhoto {
  return {
    uri,
    ...size,
    toFormData(partName) {
      const form = new FormData();
      form.append(partName, blob, "photo.jpg");
      return form;
    },
  };
}
