import type { Colors } from "@lednacek/brand/colors";
import { memo } from "react";
import Svg, { Circle, G } from "react-native-svg";
import { VictoryAxis } from "victory-native/lib/components/victory-axis";
import { VictoryBar } from "victory-native/lib/components/victory-bar";
import { VictoryChart } from "victory-native/lib/components/victory-chart";
import { VictoryLine } from "victory-native/lib/components/victory-line";
import { VictoryScatter } from "victory-native/lib/components/victory-scatter";

import { fonts } from "../../../theme/fonts";
import { type ChartLayout, LABEL_SIZE } from "./chartLayout";
import type { ChartPoint } from "./series";

const MAX_BAR_WIDTH = 28;

type PlotProps = {
  layout: ChartLayout;
  colors: Pick<Colors, "brand" | "line" | "muted" | "accent">;
};

// Victory is slow to render, and a finger moves across many points a second.
const Plot = memo(function Plot({ layout, colors }: PlotProps) {
  const { series, width, height, padding, labelledSlots } = layout;
  const { shape, points, slotLabels } = series;
  const barWidth = Math.min(layout.slotWidth * 0.7, MAX_BAR_WIDTH);
  const axis = { stroke: "none" };
  const labels = {
    fill: colors.muted,
    fontFamily: fonts.regular,
    fontSize: LABEL_SIZE,
  };

  return (
    <VictoryChart
      standalone={false}
      width={width}
      height={height}
      padding={padding}
      domain={{
        x: [-0.5, slotLabels.length - 0.5],
        y: [layout.lowest, layout.highest],
      }}
    >
      {/* The offsets keep each axis at the edge. It would otherwise cross the other at zero. */}
      <VictoryAxis
        crossAxis={false}
        orientation="bottom"
        offsetY={padding.bottom}
        tickValues={labelledSlots}
        tickFormat={(x: number) => slotLabels[x] ?? ""}
        style={{ axis, tickLabels: { ...labels, padding: 11 } }}
      />
      <VictoryAxis
        dependentAxis
        crossAxis={false}
        offsetX={padding.left}
        tickValues={series.ticks}
        tickFormat={layout.valueLabels}
        style={{
          axis,
          tickLabels: { ...labels, padding: 7 },
          grid: { stroke: colors.line },
        }}
      />
      {shape === "bars" && (
        <VictoryBar
          data={points}
          barWidth={barWidth}
          cornerRadius={{ top: Math.min(barWidth / 2, 5) }}
          style={{ data: { fill: colors.brand } }}
          groupComponent={<G />}
        />
      )}
      {shape === "line" && points.length > 1 && (
        <VictoryLine
          data={series.line}
          style={{ data: { stroke: colors.brand, strokeWidth: 2.5 } }}
          groupComponent={<G />}
        />
      )}
      {shape === "line" && (
        <VictoryScatter
          data={points}
          size={points.length > 20 ? 2.5 : 4}
          style={{ data: { fill: colors.brand } }}
        />
      )}
    </VictoryChart>
  );
});

type ChartDrawingProps = PlotProps & { marked?: ChartPoint; scale?: number };

export function ChartDrawing({
  layout,
  colors,
  marked,
  scale = 1,
}: ChartDrawingProps) {
  const { width, height, leftOf, topOf } = layout;

  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
    >
      <Plot layout={layout} colors={colors} />
      {marked && (
        <Circle
          cx={leftOf(marked.x)}
          cy={topOf(marked.y)}
          r={6}
          fill={colors.accent}
        />
      )}
    </Svg>
  );
}
