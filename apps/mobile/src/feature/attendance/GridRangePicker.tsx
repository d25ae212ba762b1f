import { monthOf, shiftDate } from "@lednacek/domain/calendarDate";
import { formatMonth } from "@lednacek/i18n/formatDate";
import { useTranslation } from "react-i18next";

import { DateRangeInput } from "../../components/form/DateRangeInput";
import { Stepper } from "../../components/Stepper";
import { formatSessionCount } from "../session/formatSessionCount";
import { datesOf, SeasonPicker } from "../session/SeasonPicker";
import type { Attendance } from "./useAttendance";

export function GridRangePicker({ attendance }: { attendance: Attendance }) {
  const { t } = useTranslation("attendance");
  const { today, period, query, setRange } = attendance;

  if (period.kind === "custom")
    return (
      <DateRangeInput value={period.range} onChange={setRange} max={today} />
    );

  if (period.kind === "month") {
    const { from, to } = period.range;
    const step = (months: number) =>
      setRange(monthOf(shiftDate(from, months, "month")));
    return (
      <Stepper
        title={formatMonth(from)}
        previous={{ label: t("previousMonth"), onPress: () => step(-1) }}
        next={{
          label: t("nextMonth"),
          disabled: to >= today,
          onPress: () => step(1),
        }}
      />
    );
  }

  const grid = query.data;
  const season = grid?.seasons.find(
    ({ startDate }) => startDate === grid.range.from,
  );
  if (!grid || !season) return null;
  return (
    <SeasonPicker
      choice={{ season, seasons: grid.seasons }}
      remark={formatSessionCount(grid.sessions)}
      onChange={(picked) => setRange(datesOf(picked))}
    />
  );
}
