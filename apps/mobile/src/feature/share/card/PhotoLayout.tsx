import { t } from "@lednacek/i18n";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import type { ShareContent } from "../shareContent";
import type { BackdropPhoto } from "../useBackdropPhoto";
import { CardChart } from "./CardChart";
import { CardFigures } from "./CardFigures";
import { CardHeading } from "./CardHeading";
import { CardPlace } from "./CardPlace";
import { CardSignature } from "./CardSignature";
import { cardColors } from "./cardColors";
import { EDGE, type ImageFormat, MARGINS, points } from "./cardMetrics";
import { Shade } from "./Shade";

const CHART_HEIGHTS = { post: 92, story: 112 };
const SEAM_OVERLAP = 2;

type PhotoLayoutProps = {
  format: ImageFormat;
  content: ShareContent;
  photo: BackdropPhoto;
};

/** With a chart the photo ends above it, so that no text covers whoever is in its middle. */
export function PhotoLayout({ format, content, photo }: PhotoLayoutProps) {
  const { placeName, chart, figures } = content;
  const margin = points(MARGINS[format]);
  const edges = { paddingHorizontal: points(EDGE), gap: points(6) };
  const details = (
    <>
      <CardPlace name={placeName} />
      {chart && <CardChart chart={chart} height={CHART_HEIGHTS[format]} />}
      {figures && <CardFigures figures={figures} />}
    </>
  );

  return (
    <>
      <View className="flex-1">
        <Image
          key={photo.chosen?.uri}
          source={photo.chosen}
          accessibilityLabel={t("share:photo.backdrop")}
          cachePolicy="memory"
          onLoad={photo.onLoad}
          onError={photo.onError}
          style={StyleSheet.absoluteFill}
        />
        <View className="flex-1" style={[edges, { paddingTop: margin }]}>
          <CardSignature />
        </View>
        <Shade style={[edges, { paddingBottom: chart ? 0 : margin }]}>
          <CardHeading content={content} maxSize={36} />
          {!chart && details}
        </Shade>
      </View>
      {chart && (
        <View
          style={[
            edges,
            {
              paddingTop: points(4),
              paddingBottom: margin,
              marginTop: -points(SEAM_OVERLAP),
              backgroundColor: cardColors.bottom,
            },
          ]}
        >
          {details}
        </View>
      )}
    </>
  );
}
