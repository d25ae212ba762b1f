import { datePart, weekdayOf } from "@lednacek/domain/calendarDate";
import {
  formatDay,
  formatShortDate,
  formatShortWeekday,
  formatTime,
} from "@lednacek/i18n/formatDate";
import type { Session } from "@lednacek/types/session";
import { useTranslation } from "react-i18next";
import { type Animated, Pressable, View } from "react-native";

import { Text } from "../../components/Text";
import { PinnedCell } from "./PinnedCell";
import { COLUMN_WIDTH, type MountedColumns } from "./useGridScroll";

type GridDatesProps = {
  memberCount: number;
  columns: MountedColumns;
  offset: Animated.Value;
  onOpen: (session: Session) => void;
};

export function GridDates({
  memberCount,
  columns,
  offset,
  onOpen,
}: GridDatesProps) {
  const { t } = useTranslation("attendance");

  return (
    <View className="flex-row border-b border-line">
      <PinnedCell offset={offset}>
        <View className="flex-row flex-wrap justify-between">
          <Text variant="small" tone="muted">
            {t("members", { count: memberCount })}
          </Text>
          <Text variant="small" tone="muted" weight="semibold">
            {t("count")}
          </Text>
        </View>
      </PinnedCell>
      <View style={{ width: columns.skipped * COLUMN_WIDTH }} />
      {columns.sessions.map((session) => (
        <Pressable
          key={session.id}
          role="button"
          aria-label={`${formatDay(session.startsAt)} ${formatTime(session.startsAt)}`}
          onPress={() => onOpen(session)}
          className="min-h-[52px] justify-center active:bg-sunken"
          style={{ width: COLUMN_WIDTH }}
        >
          <Text
            variant="small"
            weight="semibold"
            tone={session.cancelReason === null ? "brand" : "muted"}
            maxFontSizeMultiplier={1.2}
            className={`text-center ${session.cancelReason === null ? "" : "line-through"}`}
          >
            {formatShortWeekday(weekdayOf(datePart(session.startsAt)))}
            {"\n"}
            {formatShortDate(session.startsAt)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
