import { View } from "react-native";

import { Text } from "../../../components/Text";
import type { ChartLayout } from "./chartLayout";
import type { ChartPoint } from "./series";

const ABOVE_POINT = 12;

/** The bubble over a point. The spacers let it follow the point and never leave the chart. */
export function ChartReading({
  layout,
  point,
}: {
  layout: ChartLayout;
  point: ChartPoint;
}) {
  const left = layout.leftOf(point.x);
  const bottom = layout.height - layout.topOf(point.y) + ABOVE_POINT;

  return (
    <View
      className="pointer-events-none absolute inset-x-0 flex-row"
      style={{ bottom }}
    >
      <View style={{ flexGrow: left }} />
      <View className="shrink rounded-lg bg-ink px-3 py-1">
        <Text variant="label" tone="background" maxFontSizeMultiplier={1.4}>
          {point.reading}
        </Text>
      </View>
      <View style={{ flexGrow: layout.width - left }} />
    </View>
  );
}
