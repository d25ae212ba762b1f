import { formatScore } from "@lednacek/i18n/formatScore";
import type { HomeActivity } from "@lednacek/types/home";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../components/Text";

export function RecentAttendance({ activity }: { activity: HomeActivity }) {
  const { t } = useTranslation("home");
  const dots = activity.recentAttendance.map((attended, position) => ({
    attended,
    position,
  }));

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <View aria-hidden className="flex-row gap-1">
        {dots.map(({ attended, position }) => (
          <View
            key={position}
            className={`h-3 w-3 rounded-full ${attended ? "bg-brand" : "border border-field-line"}`}
          />
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {t("consistency")}{" "}
        <Text variant="label">{formatScore(activity.score)}</Text>
      </Text>
    </View>
  );
}
