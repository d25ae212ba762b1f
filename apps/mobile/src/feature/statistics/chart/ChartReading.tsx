import { useState } from "react";
import { View } from "react-native";

import { Text } from "../../../components/Text";
import type { ChartLayout } from "./chartLayout";
import type { ChartPoint } from "./series";

const ABOVE_POINT = 12;
const USUAL_WIDTH = 110;

type ChartReadingProps = { layout: ChartLayout; point: ChartPoint };

/** The bubble over a point. It never leaves the chart sideways. */
export function ChartReading({ layout, point }: ChartReadingProps) {
  const [width, setWidth] = useState(USUAL_WIDTH);
  const centred = layout.leftOf(point.x) - width / 2;
  const left = Math.max(0, Math.min(centred, layout.width - width));

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      className="absolute left-0 rounded-lg bg-ink px-3 py-1"
      style={{
        bottom: layout.height - layout.topOf(point.y) + ABOVE_POINT,
        transform: [{ translateX: left }],
      }}
    >
      <Text variant="label" tone="background" maxFontSizeMultiplier={1.4}>
        {point.reading}
      </Text>
    </View>
  );
}
