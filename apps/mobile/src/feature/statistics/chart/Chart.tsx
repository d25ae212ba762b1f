import { useMemo, useState } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useColors } from "../../../theme/useColors";
import { ChartDrawing } from "./ChartDrawing";
import { ChartReading } from "./ChartReading";
import { layOutChart } from "./chartLayout";
import type { Series } from "./series";

const HEIGHT = 190;
/** The screen's edges and the card's padding, until the chart has been measured. */
const USUAL_MARGINS = 66;

export function Chart({ series }: { series: Series }) {
  const colors = useColors();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - USUAL_MARGINS);
  const [selectedSlot, setSelectedSlot] = useState<number>();
  const layout = useMemo(
    () => layOutChart(series, width, HEIGHT),
    [series, width],
  );
  const { points } = series;
  const selected =
    points.length === 1
      ? points[0]
      : points.find((point) => point.x === selectedSlot);

  const slide = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-16, 16])
    .onUpdate(({ x }) => {
      const column = layout.columns.find(({ right }) => x <= right);
      if (column) setSelectedSlot(column.point.x);
    });

  return (
    <GestureDetector gesture={slide}>
      <View
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
      >
        <View aria-hidden>
          <ChartDrawing layout={layout} colors={colors} marked={selected} />
        </View>
        {selected && <ChartReading layout={layout} point={selected} />}
        {layout.columns.map(({ point, left, right }) => (
          <Pressable
            key={point.x}
            role="button"
            aria-label={point.reading}
            aria-selected={point === selected}
            onPress={() =>
              setSelectedSlot(point === selected ? undefined : point.x)
            }
            className="absolute inset-y-0"
            style={{ left, width: right - left }}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
