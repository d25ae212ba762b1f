import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { Sheet } from "../../components/Sheet";
import { Photo } from "./Photo";

export function PhotoGallery({ photoIds }: { photoIds: string[] }) {
  const { t } = useTranslation("photo");
  const [openId, setOpenId] = useState<string>();
  const numberOf = (photoId: string) => ({
    number: photoIds.indexOf(photoId) + 1,
  });

  return (
    <View className="flex-row flex-wrap gap-2">
      {photoIds.map((photoId) => (
        <Pressable
          key={photoId}
          role="button"
          aria-label={t("open", numberOf(photoId))}
          onPress={() => setOpenId(photoId)}
          className="h-44 grow basis-2/5 overflow-hidden rounded-card bg-sunken active:opacity-70"
        >
          <Photo
            photoId={photoId}
            label={t("numbered", numberOf(photoId))}
            style={StyleSheet.absoluteFill}
          />
        </Pressable>
      ))}
      {openId && (
        <WholePhoto
          photoId={openId}
          label={t("numbered", numberOf(openId))}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </View>
  );
}

type WholePhotoProps = { photoId: string; label: string; onClose: () => void };

function WholePhoto({ onClose, ...photo }: WholePhotoProps) {
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <Sheet title={photo.label} onClose={onClose}>
      <Photo
        {...photo}
        style={{ width: "100%", aspectRatio, borderRadius: 16 }}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </Sheet>
  );
}
