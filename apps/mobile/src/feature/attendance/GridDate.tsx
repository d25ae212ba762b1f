import { datePart, weekdayOf } from "@lednacek/domain/calendarDate";
import {
  formatDay,
  formatShortDate,
  formatShortWeekday,
  formatTime,
} from "@lednacek/i18n/formatDate";
import type { Session } from "@lednacek/types/session";
import { Pressable } from "react-native";

import { Text } from "../../components/Text";
import { COLUMN_WIDTH } from "./useGridScroll";

type GridDateProps = {
  session: Session;
  showsTime: boolean;
  onPress: () => void;
};

export function GridDate({ session, showsTime, onPress }: GridDateProps) {
  const { startsAt } = session;
  const isCancelled = session.cancelReason !== null;
  const day = [
    formatShortWeekday(weekdayOf(datePart(startsAt))),
    formatShortDate(startsAt),
  ];
  const lines = showsTime ? [...day, formatTime(startsAt)] : day;

  return (
    <Pressable
      role="button"
      aria-label={`${formatDay(startsAt)} ${formatTime(startsAt)}`}
      onPress={onPress}
      className="min-h-[52px] justify-center py-1 active:bg-sunken"
      style={{ width: COLUMN_WIDTH }}
    >
      <Text
        variant="small"
        weight="semibold"
        tone={isCancelled ? "muted" : "brand"}
        maxFontSizeMultiplier={1.2}
        className={`text-center ${isCancelled ? "line-through" : ""}`}
      >
        {lines.join("\n")}
      </Text>
    </Pressable>
  );
}
