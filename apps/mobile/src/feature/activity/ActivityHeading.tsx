import { formatKind } from "@lednacek/i18n/formatActivity";
import type { Activity } from "@lednacek/types/activity";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../components/Badge";
import { Text } from "../../components/Text";

export function ActivityHeading({ activity }: { activity: Activity }) {
  const { t } = useTranslation("activity");
  const access = activity.listed
    ? t(`visibility.${activity.visibility}`)
    : t("detail.unlisted");

  return (
    <View className="gap-2">
      <Text role="heading" variant="figure">
        {activity.name}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Badge label={formatKind(activity)} />
        <Text variant="caption" tone="muted">
          {`${access} · ${t("members", { count: activity.memberCount })}`}
        </Text>
      </View>
    </View>
  );
}
