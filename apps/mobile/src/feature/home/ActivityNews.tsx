import { datePart } from "@lednacek/domain/calendarDate";
import { formatDayAndTime } from "@lednacek/i18n/formatDate";
import type { HomeActivity } from "@lednacek/types/home";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type Glyph, Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { agendaOf } from "./agenda";

type NewsLineProps = {
  icon: Glyph;
  tone: "success" | "attention";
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
  const { attendedToday, cancelled } = agendaOf(activity, now);

  return (
    <>
      {attendedToday && (
        <NewsLine
          icon={CircleCheck}
          tone="success"
          text={t("confirmedToday")}
        />
      )}
      {cancelled && (
        <NewsLine
          icon={CalendarX}
          tone="attention"
          text={t("cancelled", {
            when: formatDayAndTime(cancelled.startsAt, datePart(now)),
            reason: cancelled.cancelReason,
          })}
        />
      )}
    </>
  );
}
