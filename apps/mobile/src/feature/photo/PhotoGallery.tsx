import { useState } from "react";
import { View } from "react-native";

import { Photo } from "./Photo";
import { PhotoViewer } from "./PhotoViewer";

export function PhotoGallery({ photoIds }: { photoIds: string[] }) {
  const [openIndex, setOpenIndex] = useState<number>();

  return (
    <View className="flex-row flex-wrap gap-2">
      {photoIds.map((photoId, index) => (
        <View
          key={photoId}
          className="h-44 grow basis-2/5 overflow-hidden rounded-card border border-line bg-sunken"
        >
          <Photo
            photoId={photoId}
            number={index + 1}
            onOpen={() => setOpenIndex(index)}
          />
        </View>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer
          photoIds={photoIds}
          firstIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}
