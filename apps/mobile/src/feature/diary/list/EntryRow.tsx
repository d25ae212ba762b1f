import { type CalendarDate, datePart } from "@lednacek/domain/calendarDate";
import {
  capitalize,
  formatDay,
  formatDayAndTime,
} from "@lednacek/i18n/formatDate";
import { formatDuration, formatTemperature } from "@lednacek/i18n/formatNumber";
import type { DiaryEntry } from "@lednacek/types/diary";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../../components/Badge";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useIsNarrow } from "../../../theme/useIsNarrow";
import { entryTypeIcons } from "../entryTypes";

type EntryRowProps = {
  entry: DiaryEntry;
  today: CalendarDate;
  canWrite: boolean;
};

export function EntryRow({ entry, today, canWrite }: EntryRowProps) {
  const { t } = useTranslation("diary");
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const typeName = t(`type.${entry.type}`);
  const isToFill = canWrite && !entry.userEdited;
  const namesSource = entry.source === "attendance" && !isNarrow;
  const day =
    datePart(entry.at) === today
      ? formatDayAndTime(entry.at, today)
      : capitalize(formatDay(entry.at));

  return (
    <Row
      title={entry.placeName ?? typeName}
      titleLines={entry.placeName && !isNarrow ? 1 : 2}
      subtitle={namesSource ? t("list.fromAttendance", { day }) : day}
      leading={
        <View role="img" aria-label={entry.placeName ? typeName : undefined}>
          <IconTile icon={entryTypeIcons[entry.type]} />
        </View>
      }
      trailing={
        <View className="items-end">
          {entry.waterC !== null && (
            <Text variant="strong">{formatTemperature(entry.waterC)}</Text>
          )}
          {entry.durationSec !== null && (
            <Text variant="caption" tone="muted">
              {formatDuration(entry.durationSec)}
            </Text>
          )}
          {isToFill && <Badge tone="attention" label={t("list.draft")} />}
        </View>
      }
      onPress={() =>
        navigation.navigate(isToFill ? "EntryEditor" : "Entry", {
          entryId: entry.id,
        })
      }
    />
  );
}
