import { View } from "react-native";

import type { ShareContent } from "../shareContent";
import { CardChart } from "./CardChart";
import { CardFigures } from "./CardFigures";
import { CardHeading } from "./CardHeading";
import { CardPlace } from "./CardPlace";
import { CardSignature } from "./CardSignature";
import { cardColors } from "./cardColors";
import { EDGE, type ImageFormat, MARGINS, points } from "./cardMetrics";
import { Gradient } from "./Gradient";
import { Ripples } from "./Ripples";

const WATER = [
  { offset: 0, color: cardColors.top },
  { offset: 1, color: cardColors.bottom },
];
const CHART_HEIGHTS = { post: 210, story: 260 };
const FIGURES_HEIGHT = 60;

type WaterLayoutProps = { format: ImageFormat; content: ShareContent };

export function WaterLayout({ format, content }: WaterLayoutProps) {
  const { chart, figures } = content;
  const chartHeight = CHART_HEIGHTS[format] - (figures ? FIGURES_HEIGHT : 0);

  return (
    <View
      className="flex-1 justify-between"
      style={{
        paddingHorizontal: points(EDGE),
        paddingVertical: points(MARGINS[format]),
      }}
    >
      <Gradient stops={WATER} />
      <View className="z-10">
        <CardHeading content={content} maxSize={46} />
        <CardPlace name={content.placeName} />
      </View>
      {chart ? <CardChart chart={chart} height={chartHeight} /> : <Ripples />}
      <View style={{ gap: points(16) }}>
        {figures && <CardFigures figures={figures} />}
        <CardSignature />
      </View>
    </View>
  );
}
