import type { CalendarDate } from "@lednacek/domain/calendarDate";
import type { EntryType } from "@lednacek/domain/vocabulary";
import { useState } from "react";

import type { BasicFigure } from "./figureText";
import { useStatistics } from "./statisticsQueries";
import { usePeriod } from "./usePeriod";

export const BAR_FIGURES: BasicFigure[] = ["count", "totalDurationSec"];

export type StatisticsView = ReturnType<typeof useStatisticsView>;

export function useStatisticsView(
  firstType: EntryType,
  firstDate: CalendarDate,
) {
  const [type, setType] = useState(firstType);
  const [barFigure, setBarFigure] = useState<BasicFigure>("count");
  const period = usePeriod(firstDate);
  const { data, error, refetch } = useStatistics(type, period.range);
  const before = useStatistics(type, period.previous);

  function refetchBoth() {
    before.refetch();
    return refetch();
  }

  return {
    type,
    setType,
    barFigure,
    setBarFigure,
    period,
    current: { data, error, refetch: refetchBoth },
    before,
  };
}
