import type { Statistics } from "@lednacek/domain/statistics";
import type { EntryType } from "@lednacek/domain/vocabulary";
import {
  formatChange,
  formatMetres,
  formatNumber,
  formatTemperatureRange,
} from "@lednacek/i18n/formatNumber";
import { useTranslation } from "react-i18next";

import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { NO_VALUE, orDash } from "./figureText";

type ExtendedFigureRowsProps = { type: EntryType; statistics: Statistics };

export function ExtendedFigureRows({
  type,
  statistics,
}: ExtendedFigureRowsProps) {
  const { t } = useTranslation("statistics");
  const { minWaterC, maxWaterC, totalDistanceM } = statistics;
  const waterRange =
    minWaterC === null || maxWaterC === null
      ? NO_VALUE
      : formatTemperatureRange(minWaterC, maxWaterC);

  return (
    <RowGroup>
      <Row
        title={t("extended.streak")}
        value={formatNumber(statistics.longestStreakWeeks)}
      />
      <Row
        title={t("extended.feeling")}
        value={orDash(statistics.averageFeelingChange, formatChange)}
      />
      <Row title={t("extended.waterRange")} value={waterRange} />
      {(type === "outdoorSwim" || totalDistanceM !== null) && (
        <Row
          title={t("extended.distance")}
          value={orDash(totalDistanceM, formatMetres)}
        />
      )}
    </RowGroup>
  );
}
