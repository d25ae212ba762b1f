import { datePart } from "@lednacek/domain/calendarDate";
import { formatRelativeDay, formatTimeRange } from "@lednacek/i18n/formatDate";
import type { SessionDetail } from "@lednacek/types/session";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../components/Badge";
import { Note } from "../../components/Note";
import { Text } from "../../components/Text";

type SessionHeadingProps = { session: SessionDetail; now: string };

export function SessionHeading({ session, now }: SessionHeadingProps) {
  const { t } = useTranslation("session");
  const { startsAt, endsAt, cancelReason } = session;
  const strike = cancelReason === null ? "" : "line-through";

  return (
    <>
      <View className="gap-1">
        {/* Two texts, so that a narrow screen breaks before the hours and not between them. */}
        <View
          accessible
          role="heading"
          className="flex-row flex-wrap gap-x-1.5"
        >
          <Text variant="figure" className={strike}>
            {formatRelativeDay(startsAt, datePart(now))},
          </Text>
          <Text variant="figure" className={strike}>
            {formatTimeRange(startsAt, endsAt)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text tone="muted">{session.activityName}</Text>
          {session.oneOff && <Badge label={t("oneOff")} />}
        </View>
      </View>
      {cancelReason !== null && (
        <Note
          tone="attention"
          icon={CalendarX}
          title={t("detail.cancelledTitle")}
          text={cancelReason}
        />
      )}
    </>
  );
}
