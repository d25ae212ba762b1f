import type { BasicFigures } from "@lednacek/domain/statistics";
import { t } from "@lednacek/i18n";

import { Note } from "../../components/Note";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { type BasicFigure, figureFormats, NO_VALUE } from "./figureText";

const FIGURES: BasicFigure[] = ["count", "totalDurationSec", "averageWaterC"];

type PeriodComparisonProps = {
  current: BasicFigures;
  before: BasicFigures;
  isRunning: boolean;
};

function describeBefore(figure: BasicFigure, value: number | null): string {
  if (value === null) return t("statistics:comparison.emptyBefore");
  return t("statistics:comparison.before", {
    value: figureFormats[figure](value),
  });
}

/** More or less, with no colour and no arrow: neither is the better. */
function describeChange(
  figure: BasicFigure,
  value: number | null,
  earlier: number | null,
): string {
  if (value === null || earlier === null) return NO_VALUE;
  if (value === earlier) return t("statistics:comparison.same");
  const amount = figureFormats[figure](Math.abs(value - earlier));
  return t(
    value > earlier
      ? "statistics:comparison.more"
      : "statistics:comparison.less",
    { amount },
  );
}

export function PeriodComparison({
  current,
  before,
  isRunning,
}: PeriodComparisonProps) {
  if (before.count === 0)
    return <Note text={t("statistics:comparison.nothingBefore")} />;

  return (
    <>
      <RowGroup>
        {FIGURES.map((figure) => (
          <Row
            key={figure}
            title={t(`statistics:figure.${figure}`)}
            subtitle={describeBefore(figure, before[figure])}
            value={describeChange(figure, current[figure], before[figure])}
          />
        ))}
      </RowGroup>
      {isRunning && <Note text={t("statistics:comparison.stillRunning")} />}
    </>
  );
}
