import {
  type DateRange,
  monthOf,
  shiftDate,
} from "@lednacek/domain/calendarDate";
import { useState } from "react";

import { useToday } from "../../api/useToday";
import { showFailure } from "../../components/toast";
import { useAttendanceGrid, useShareAttendance } from "./attendanceQueries";

export const PERIOD_KINDS = ["month", "season", "custom"] as const;

/** A season has no range until one is picked: the server knows which is the present one. */
type GridPeriod =
  | { kind: "season"; range?: DateRange }
  | { kind: "month" | "custom"; range: DateRange };

export type Attendance = ReturnType<typeof useAttendance>;

export function useAttendance(activityId: string) {
  const today = useToday();
  const [period, setPeriod] = useState<GridPeriod>({ kind: "season" });
  const query = useAttendanceGrid(activityId, period.range);
  const share = useShareAttendance(activityId);
  const shownRange = query.data?.range;
  // A season that is over leads to its last month, and not to an empty one.
  const lastDay = shownRange && shownRange.to < today ? shownRange.to : today;

  function setKind(kind: GridPeriod["kind"]): void {
    if (kind === "season") setPeriod({ kind });
    if (kind === "month") setPeriod({ kind, range: monthOf(lastDay) });
    if (kind === "custom")
      setPeriod({
        kind,
        range: { from: shiftDate(lastDay, -1, "month"), to: lastDay },
      });
  }

  return {
    today,
    period,
    query,
    setKind,
    setRange: (range: DateRange) => setPeriod({ ...period, range }),
    canShare: Boolean(query.data?.sessions.length) && !share.isPending,
    shareCsv: () =>
      shownRange && share.mutate(shownRange, { onError: showFailure }),
  };
}
