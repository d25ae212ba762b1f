import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Device } from "../Device";

export function makeShare(): Device["share"] {
  let isSheetOpen = false;

  // Android throws when a second tap asks for a sheet that is already open.
  async function openSheet(uri: string, mimeType: string) {
    if (isSheetOpen) return;
    isSheetOpen = true;
    try {
      await shareAsync(uri, { mimeType });
    } finally {
      isSheetOpen = false;
    }
  }

  return {
    async file({ name, mimeType, bytes }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      await file.write(bytes);
      await openSheet(file.uri, mimeType);
    },
    image: (uri) => openSheet(uri, "image/png"),
    async text(message) {
      await Share.share({ message });
    },
  };
}
