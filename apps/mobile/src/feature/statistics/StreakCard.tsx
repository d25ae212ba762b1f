import type { EntryType } from "@lednacek/domain/vocabulary";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { useStreaks } from "./statisticsQueries";

type StreakCardProps = {
  type: EntryType | null;
  onPress: (shownType: EntryType) => void;
};

/** With no type given, it shows the type that has the longest streak. */
export function StreakCard({ type, onPress }: StreakCardProps) {
  const { t } = useTranslation(["statistics", "diary"]);
  const { data: streaks, isPending } = useStreaks();
  const streak = streaks?.find((each) => !type || each.type === type);
  // Holds the place, so that the list does not jump under a finger.
  if (isPending) return <View className="h-[114px] rounded-card bg-sunken" />;
  if (!streak) return null;

  const { weeks, recentWeeks } = streak;
  return (
    <Card className="gap-3" onPress={() => onPress(streak.type)}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="figure">
            {weeks > 0
              ? t("streak.inARow", { weeks: t("weeks", { count: weeks }) })
              : t("streak.none")}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`diary:type.${streak.type}`)}
          </Text>
        </View>
        <Icon icon={ChevronRight} tone="muted" />
      </View>
      <View
        role="img"
        aria-label={t("streak.recent", {
          active: recentWeeks.filter(Boolean).length,
          all: recentWeeks.length,
        })}
        className="flex-row gap-1"
      >
        {[...recentWeeks.entries()].map(([week, hasEntry]) => (
          <View
            key={week}
            className={`h-[18px] flex-1 rounded-[5px] border ${hasEntry ? "border-brand bg-brand" : "border-line bg-sunken"}`}
          />
        ))}
      </View>
    </Card>
  );
}
