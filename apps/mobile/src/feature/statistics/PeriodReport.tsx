import { isWithin, kindOfPeriod } from "@lednacek/domain/period";
import type { Statistics } from "@lednacek/domain/statistics";
import ChartLine from "lucide-react-native/icons/chart-line";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/EmptyState";
import { QueryState } from "../../components/QueryState";
import { SectionTitle } from "../../components/SectionTitle";
import { Segmented } from "../../components/Segmented";
import { BasicFigureTiles } from "./BasicFigureTiles";
import { ChartCard } from "./ChartCard";
import { ExtendedFigureRows } from "./ExtendedFigureRows";
import { PeriodComparison } from "./PeriodComparison";
import { BAR_FIGURES, type StatisticsView } from "./useStatisticsView";

type PeriodReportProps = { statistics: Statistics; view: StatisticsView };

export function PeriodReport({ statistics, view }: PeriodReportProps) {
  const { t } = useTranslation("statistics");
  if (statistics.count === 0)
    return (
      <EmptyState
        icon={ChartLine}
        title={t("empty.title")}
        text={t("empty.text")}
      />
    );

  return (
    <>
      <BasicFigureTiles figures={statistics} />
      <ChartCard statistics={statistics} figure="averageWaterC" />
      <ExtendedFigureRows type={view.type} statistics={statistics} />
      <ChartCard statistics={statistics} figure={view.barFigure}>
        <Segmented
          label={t("chart.bars")}
          options={BAR_FIGURES.map((value) => ({
            value,
            label: t(`figure.${value}`),
          }))}
          value={view.barFigure}
          onChange={view.setBarFigure}
        />
      </ChartCard>
      <SectionTitle title={t(`comparison.title.${kindOfPeriod(statistics)}`)} />
      <QueryState query={view.before}>
        {(before) => (
          <PeriodComparison
            current={statistics}
            before={before}
            isRunning={isWithin(statistics, view.period.today)}
          />
        )}
      </QueryState>
    </>
  );
}
