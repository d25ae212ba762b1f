import { MARKS } from "@lednacek/domain/consistency";
import { formatShortDate } from "@lednacek/i18n/formatDate";
import { formatOutOf } from "@lednacek/i18n/formatScore";
import type { GridRow } from "@lednacek/types/attendance";
import { useTranslation } from "react-i18next";
import { type Animated, View } from "react-native";

import { Text } from "../../components/Text";
import { MarkTile } from "./MarkTile";
import { PinnedCell } from "./PinnedCell";
import { COLUMN_WIDTH, type MountedColumns } from "./useGridScroll";
import { MAX_NAME_SCALE } from "./useNameWidth";

type GridMemberProps = {
  row: GridRow;
  columns: MountedColumns;
  offset: Animated.Value;
};

export function GridMember({ row, columns, offset }: GridMemberProps) {
  const { t } = useTranslation("attendance");
  const { displayName: name, attended, isFormer } = row;
  const markNames = t("marks", { returnObjects: true });
  const marks = row.marks.slice(columns.skipped).map((index) => MARKS[index]);

  return (
    <View className="min-h-12 flex-row border-b border-line">
      <PinnedCell offset={offset}>
        <View
          accessible
          aria-label={t("spokenRow", { name, fraction: formatOutOf(row) })}
          accessibilityHint={isFormer ? t("former") : undefined}
          className="flex-row items-center gap-2"
        >
          <View className="flex-1">
            <Text
              variant="label"
              tone={isFormer ? "muted" : "ink"}
              maxFontSizeMultiplier={MAX_NAME_SCALE}
            >
              {name}
            </Text>
            {isFormer && (
              <Text
                variant="small"
                tone="muted"
                maxFontSizeMultiplier={MAX_NAME_SCALE}
              >
                {t("former")}
              </Text>
            )}
          </View>
          <Text
            variant="label"
            weight="bold"
            maxFontSizeMultiplier={MAX_NAME_SCALE}
          >
            {attended}
          </Text>
        </View>
      </PinnedCell>
      <View style={{ width: columns.skipped * COLUMN_WIDTH }} />
      {columns.sessions.map(({ id, startsAt }, column) => {
        const mark = marks[column] ?? "uncounted";
        return (
          <View
            key={id}
            accessible
            aria-label={`${formatShortDate(startsAt)} ${markNames[mark]}`}
            className="items-center justify-center"
            style={{ width: COLUMN_WIDTH }}
          >
            <MarkTile mark={mark} />
          </View>
        );
      })}
    </View>
  );
}
