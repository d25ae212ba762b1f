import { Image } from "expo-image";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { useImageSource } from "../../api/useImageSource";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";

type PhotoProps = {
  photoId: string;
  number: number;
  contentFit?: "cover" | "contain";
  onOpen?: () => void;
};

/** A stored photo. It fills its parent. */
export function Photo({ photoId, number, contentFit, onOpen }: PhotoProps) {
  const { t } = useTranslation("photo");
  const sourceOf = useImageSource();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <FailedPhoto onRetry={() => setHasFailed(false)} />;

  const image = (
    <Image
      accessible
      role="img"
      accessibilityLabel={t("numbered", { number })}
      source={sourceOf(`/photos/${photoId}`)}
      // Not on the disk, where it would outlast a sign-out.
      cachePolicy="memory"
      contentFit={contentFit}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
  if (!onOpen) return image;

  return (
    <Pressable
      role="button"
      aria-label={t("open", { number })}
      onPress={onOpen}
      className="flex-1 active:opacity-70"
    >
      {image}
    </Pressable>
  );
}

function FailedPhoto({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation("photo");

  return (
    <Pressable
      role="button"
      onPress={onRetry}
      className="flex-1 items-center justify-center gap-2 bg-sunken p-2 active:opacity-70"
    >
      <Icon icon={RotateCw} tone="muted" />
      <Text variant="caption" tone="muted" className="text-center">
        {t("reload")}
      </Text>
    </Pressable>
  );
}
