import { Image } from "expo-image";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { IconTile } from "../../components/IconTile";
import { PhotoTile } from "./PhotoTile";
import type { Upload } from "./useUploads";

type UploadTileProps = {
  upload: Upload;
  number: number;
  onRetry: () => void;
  onRemove: () => void;
};

export function UploadTile({
  upload: { photo, percent, hasFailed },
  number,
  onRetry,
  onRemove,
}: UploadTileProps) {
  const { t } = useTranslation("photo");

  return (
    <PhotoTile number={number} onRemove={onRemove}>
      <Image
        source={photo.uri}
        cachePolicy="none"
        style={[StyleSheet.absoluteFill, { opacity: 0.5 }]}
      />
      {hasFailed ? (
        <Pressable
          role="button"
          aria-label={t("retry", { number })}
          onPress={onRetry}
          className="flex-1 items-center justify-center active:opacity-70"
        >
          <IconTile icon={RotateCw} tone="danger" />
        </Pressable>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t("uploading", { number })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="absolute bottom-3 left-3 right-3 rounded-full bg-surface p-0.5"
        >
          <View
            className="h-2 min-w-2 rounded-full bg-brand"
            style={{ width: `${percent}%` }}
          />
        </View>
      )}
    </PhotoTile>
  );
}
