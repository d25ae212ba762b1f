import { View } from "react-native";

import { ChartDrawing } from "../../statistics/chart/ChartDrawing";
import { layOutChart } from "../../statistics/chart/chartLayout";
import type { ShareChart } from "../shareContent";
import { CardText } from "./CardText";
import { cardColors } from "./cardColors";
import { points, TEXT_WIDTH } from "./cardMetrics";

type CardChartProps = { chart: ShareChart; height: number };

export function CardChart({ chart, height }: CardChartProps) {
  return (
    <View aria-hidden className="items-end">
      <CardText size={12} tone="muted">
        {chart.title}
      </CardText>
      <ChartDrawing
        layout={layOutChart(chart.series, TEXT_WIDTH, height)}
        colors={cardColors}
        marked={chart.marked}
        scale={points(1)}
      />
    </View>
  );
}
