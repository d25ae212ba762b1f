import type { Session } from "@lednacek/types/session";
import { useTranslation } from "react-i18next";
import { type Animated, View } from "react-native";

import { Text } from "../../components/Text";
import { GridDate } from "./GridDate";
import { PinnedCell } from "./PinnedCell";
import { COLUMN_WIDTH, type MountedColumns } from "./useGridScroll";

type GridDatesProps = {
  memberCount: number;
  showsTimes: boolean;
  /** The pull's own spinner sits in the middle of the whole grid, which is mostly out of view. */
  isReloading: boolean;
  columns: MountedColumns;
  offset: Animated.Value;
  onOpen: (session: Session) => void;
};

export function GridDates({
  memberCount,
  showsTimes,
  isReloading,
  columns,
  offset,
  onOpen,
}: GridDatesProps) {
  const { t } = useTranslation(["attendance", "activity"]);

  return (
    <View className="flex-row border-b border-line">
      <PinnedCell offset={offset}>
        <View className="flex-row flex-wrap justify-between">
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1.2}>
            {isReloading
              ? t("reloading")
              : t("activity:members", { count: memberCount })}
          </Text>
          <Text
            variant="small"
            tone="muted"
            weight="semibold"
            maxFontSizeMultiplier={1.2}
          >
            {t("count")}
          </Text>
        </View>
      </PinnedCell>
      <View style={{ width: columns.skipped * COLUMN_WIDTH }} />
      {columns.sessions.map((session) => (
        <GridDate
          key={session.id}
          session={session}
          showsTime={showsTimes}
          onPress={() => onOpen(session)}
        />
      ))}
    </View>
  );
}
