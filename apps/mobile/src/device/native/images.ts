import { Asset, requestPermissionsAsync } from "expo-media-library";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Device } from "../Device";

const ANDROID_11 = 30;

export const images: Device["images"] = {
  async capture(view, { width, height }) {
    // The library counts in points on iOS and in pixels on Android.
    const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
    const path = await captureRef(view, {
      format: "png",
      width: width / scale,
      height: height / scale,
    });
    return path.startsWith("file://") ? path : `file://${path}`;
  },
  async saveToGallery(uri) {
    if (!(await mayAddToGallery())) return "denied";
    await Asset.create(uri);
    return "saved";
  },
};

async function mayAddToGallery(): Promise<boolean> {
  if (Platform.OS === "android" && Platform.Version >= ANDROID_11) return true;
  const writeOnly = true;
  return (await requestPermissionsAsync(writeOnly)).granted;
}
