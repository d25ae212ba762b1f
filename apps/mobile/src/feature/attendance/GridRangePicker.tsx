import { monthOf, shiftDate } from "@lednacek/domain/calendarDate";
import { formatMonth } from "@lednacek/i18n/formatDate";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateRangeInput } from "../../components/form/DateRangeInput";
import { IconButton } from "../../components/IconButton";
import { Text } from "../../components/Text";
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
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          label={t("previousMonth")}
          onPress={() => step(-1)}
        />
        <Text role="heading" variant="heading" className="flex-1 text-center">
          {formatMonth(from)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t("nextMonth")}
          disabled={to >= today}
          onPress={() => step(1)}
        />
      </View>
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
      remark={t("sessions", { count: grid.sessions.length })}
      onChange={(picked) => setRange(datesOf(picked))}
    />
  );
}
