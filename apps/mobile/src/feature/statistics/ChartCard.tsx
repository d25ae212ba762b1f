import type { Statistics } from "@lednacek/domain/statistics";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { Note } from "../../components/Note";
import { Text } from "../../components/Text";
import { Chart } from "./chart/Chart";
import { seriesOf } from "./chart/series";
import type { BasicFigure } from "./figureText";

type ChartCardProps = {
  statistics: Statistics;
  figure: BasicFigure;
  children?: ReactNode;
};

export function ChartCard({ statistics, figure, children }: ChartCardProps) {
  const { t } = useTranslation("statistics");
  const series = useMemo(
    () => seriesOf(statistics, figure),
    [statistics, figure],
  );

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="strong">
          {t(`figure.${figure}`)}
        </Text>
        <Text variant="caption" tone="muted">
          {t(`chart.per.${statistics.pointUnit}`)}
        </Text>
      </View>
      {series.points.length > 0 ? (
        <Chart key={figure} series={series} />
      ) : (
        <Note tone="muted" text={t("chart.empty")} />
      )}
      {children}
    </Card>
  );
}
