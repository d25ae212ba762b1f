import type { Activity } from "@lednacek/types/activity";
import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Megaphone from "lucide-react-native/icons/megaphone";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { useIsNarrow } from "../../theme/useIsNarrow";
import { useHome } from "../home/homeQueries";

const TO_HISTORY = [
  { screen: "Ranking", label: "detail.ranking", icon: ListOrdered },
  { screen: "Notices", label: "detail.notices", icon: Megaphone },
] as const;

const TO_FUTURE = [
  { screen: "Calendar", label: "detail.calendar", icon: CalendarPlus },
  { screen: "Invitation", label: "detail.invite", icon: QrCode },
] as const;

export function Shortcuts({ activity }: { activity: Activity }) {
  const { t } = useTranslation("activity");
  const navigation = useNavigation();
  const share = useIsNarrow() ? "basis-2/5" : "basis-1/5";
  const onHome = useHome().data?.activities.find(
    ({ id }) => id === activity.id,
  );
  const unread = onHome?.unreadNotices ?? 0;
  const shortcuts = activity.archived
    ? TO_HISTORY
    : [...TO_HISTORY, ...TO_FUTURE];

  return (
    <View className="flex-row flex-wrap gap-2">
      {shortcuts.map(({ screen, label, icon }) => {
        const hasUnread = screen === "Notices" && unread > 0;
        return (
          <Pressable
            key={screen}
            role="button"
            aria-label={t(label)}
            accessibilityHint={
              hasUnread ? t("detail.unread", { unread }) : undefined
            }
            onPress={() =>
              navigation.navigate(screen, { activityId: activity.id })
            }
            className={`grow items-center gap-1 rounded-card border border-line bg-surface py-3 active:bg-sunken ${share}`}
          >
            <Icon icon={icon} tone="brand" size={22} />
            <Text variant="label">{t(label)}</Text>
            {hasUnread && (
              <View
                aria-hidden
                className="absolute right-1.5 top-1.5 min-h-5 min-w-5 items-center justify-center rounded-full bg-attention-soft px-1"
              >
                <Text variant="small" weight="bold" tone="attention">
                  {unread}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
