import { t } from "@lednacek/i18n";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import type { ShareContent } from "../shareContent";
import type { BackdropPhoto } from "../useBackdropPhoto";
import { CardChart } from "./CardChart";
import { CardFigures } from "./CardFigures";
import { CardHeading } from "./CardHeading";
import { CardSignature } from "./CardSignature";
import { cardColors } from "./cardColors";
import { EDGE, type ImageFormat, MARGINS, points } from "./cardMetrics";
import { Gradient } from "./Gradient";

// Dark enough for white text on a photo of snow.
const SHADE = [
  { offset: 0, color: cardColors.bottom, opacity: 0 },
  { offset: 0.08, color: cardColors.bottom, opacity: 0.18 },
  { offset: 0.2, color: cardColors.bottom, opacity: 0.62 },
  { offset: 0.32, color: cardColors.bottom, opacity: 0.76 },
  { offset: 1, color: cardColors.bottom, opacity: 0.94 },
];
const CHART_HEIGHTS = { post: 96, story: 116 };
const FADE_HEIGHT = 72;

type PhotoLayoutProps = {
  format: ImageFormat;
  content: ShareContent;
  photo: BackdropPhoto;
};

export function PhotoLayout({ format, content, photo }: PhotoLayoutProps) {
  const margin = points(MARGINS[format]);

  return (
    <View className="flex-1 justify-between">
      <Image
        key={photo.chosen?.uri}
        source={photo.chosen}
        accessibilityLabel={t("share:photo.backdrop")}
        cachePolicy="memory"
        onLoad={photo.onLoad}
        onError={photo.onError}
        style={StyleSheet.absoluteFill}
      />
      <View style={{ paddingLeft: points(EDGE), paddingTop: margin }}>
        <CardSignature />
      </View>
      <View
        style={{
          paddingHorizontal: points(EDGE),
          paddingTop: points(FADE_HEIGHT),
          paddingBottom: margin,
          gap: points(content.chart ? 0 : 10),
        }}
      >
        <Gradient stops={SHADE} />
        <CardHeading content={content} />
        {content.chart && (
          <CardChart chart={content.chart} height={CHART_HEIGHTS[format]} />
        )}
        {content.figures && <CardFigures figures={content.figures} />}
      </View>
    </View>
  );
}
