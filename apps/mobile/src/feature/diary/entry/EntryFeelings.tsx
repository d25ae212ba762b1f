import type { DiaryEntry } from "@lednacek/types/diary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../../components/Card";
import { IconTile } from "../../../components/IconTile";
import { Text } from "../../../components/Text";
import { feelings } from "../feelings";

export function EntryFeelings({ entry }: { entry: DiaryEntry }) {
  const { t } = useTranslation("diary");
  if (entry.feelBefore === null && entry.feelAfter === null) return null;

  return (
    <Card className="flex-row flex-wrap gap-3">
      <Feeling label={t("field.feelBefore")} value={entry.feelBefore} />
      <Feeling label={t("field.feelAfter")} value={entry.feelAfter} />
    </Card>
  );
}

function Feeling({ label, value }: { label: string; value: number | null }) {
  const feeling = feelings.find((each) => each.value === value);
  if (!feeling) return null;

  return (
    <View accessible className="grow flex-row items-center gap-3">
      <IconTile icon={feeling.icon} />
      <View className="shrink">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="strong">{feeling.name}</Text>
      </View>
    </View>
  );
}
