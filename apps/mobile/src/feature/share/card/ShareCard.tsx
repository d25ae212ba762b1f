import type { Ref } from "react";
import { View } from "react-native";

import type { ShareContent } from "../shareContent";
import type { BackdropPhoto } from "../useBackdropPhoto";
import { cardColors } from "./cardColors";
import { cardSize, type ImageFormat } from "./cardMetrics";
import { PhotoLayout } from "./PhotoLayout";
import { WaterLayout } from "./WaterLayout";

type ShareCardProps = {
  ref: Ref<View>;
  format: ImageFormat;
  content: ShareContent;
  photo: BackdropPhoto;
};

/** The view that becomes the image. */
export function ShareCard({ ref, format, content, photo }: ShareCardProps) {
  return (
    <View
      ref={ref}
      collapsable={false}
      style={{
        ...cardSize(format),
        backgroundColor: cardColors.bottom,
        overflow: "hidden",
      }}
    >
      {photo.chosen ? (
        <PhotoLayout format={format} content={content} photo={photo} />
      ) : (
        <WaterLayout format={format} content={content} />
      )}
    </View>
  );
}
