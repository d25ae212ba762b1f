import { formatAtTime, formatFullDate } from "@lednacek/i18n/formatDate";
import type { DiaryEntry } from "@lednacek/types/diary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { entryTypeIcons } from "../entryTypes";
import { formatMeasure } from "./measureText";

const HEADLINE_MEASURES = ["waterC", "durationSec", "distanceM"] as const;
const LETTERS_AT_FULL_SIZE = 28;

export function EntrySummary({ entry }: { entry: DiaryEntry }) {
  const { t } = useTranslation("diary");
  const typeName = t(`type.${entry.type}`);
  const title = entry.placeName ?? typeName;
  const day = `${formatFullDate(entry.at)} ${formatAtTime(entry.at)}`;
  const figures = HEADLINE_MEASURES.flatMap((measure) => {
    const value = entry[measure];
    return value === null ? [] : { measure, value };
  });

  return (
    <Card variant="deep" className="gap-1">
      <View className="flex-row items-center gap-2">
        <Icon icon={entryTypeIcons[entry.type]} tone="mutedOnDeep" />
        <Text variant="label" tone="mutedOnDeep" className="flex-1">
          {entry.placeName ? typeName : t("entry.noPlace")}
        </Text>
      </View>
      <Text
        role="heading"
        variant={title.length > LETTERS_AT_FULL_SIZE ? "heading" : "title"}
        tone="onDeep"
      >
        {title}
      </Text>
      <Text tone="mutedOnDeep">
        {entry.source === "attendance"
          ? t("list.fromAttendance", { day })
          : day}
      </Text>
      {figures.length > 0 && (
        <View className="mt-4 flex-row flex-wrap gap-x-3 gap-y-2">
          {figures.map(({ measure, value }) => (
            <View accessible key={measure} className="grow">
              <Text variant="figure" tone="onDeep">
                {formatMeasure(measure, value)}
              </Text>
              <Text variant="caption" tone="mutedOnDeep">
                {t(`field.${measure}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
