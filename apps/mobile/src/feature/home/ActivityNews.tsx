import { datePart } from "@lednacek/domain/calendarDate";
import {
  formatAtTime,
  formatDayAndTime,
  formatTime,
} from "@lednacek/i18n/formatDate";
import type { HomeActivity } from "@lednacek/types/home";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type Glyph, Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { hasCome } from "../session/hasCome";
import { agendaOf } from "./agenda";

type NewsLineProps = {
  icon: Glyph;
  tone: "success" | "attention" | "brand";
  text: string;
};

function NewsLine({ icon, tone, text }: NewsLineProps) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} tone={tone} size={16} />
      <Text variant="caption" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

type ActivityNewsProps = { activity: HomeActivity; now: string };

export function ActivityNews({ activity, now }: ActivityNewsProps) {
  const { t } = useTranslation("home");
  const today = datePart(now);
  const { next, attendedToday, cancelled } = agendaOf(activity, now);
  const hasMoreToday = next && datePart(next.opensAt) === today;

  return (
    <>
      {attendedToday && (
        <NewsLine
          icon={CircleCheck}
          tone="success"
          text={
            hasMoreToday
              ? t("confirmedAt", { time: formatAtTime(attendedToday.startsAt) })
              : t("confirmedToday")
          }
        />
      )}
      {hasMoreToday && !hasCome(next.opensAt, now) && (
        <NewsLine
          icon={Clock}
          tone="brand"
          text={t("opensAt", { time: formatTime(next.opensAt) })}
        />
      )}
      {cancelled && (
        <NewsLine
          icon={CalendarX}
          tone="attention"
          text={t("cancelled", {
            when: formatDayAndTime(cancelled.startsAt, today),
            reason: cancelled.cancelReason,
          })}
        />
      )}
    </>
  );
}
