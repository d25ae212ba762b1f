import { datePart } from "@lednacek/domain/calendarDate";
import { formatRelativeDay, formatTimeRange } from "@lednacek/i18n/formatDate";
import type { SessionDetail } from "@lednacek/types/session";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../components/Badge";
import { Note } from "../../components/Note";
import { Text } from "../../components/Text";

export function SessionHeading({
  session,
  now,
}: {
  session: SessionDetail;
  now: string;
}) {
  const { t } = useTranslation("session");
  const { startsAt, endsAt, cancelReason } = session;

  return (
    <>
      <View className="gap-1">
        <Text
          role="heading"
          variant="figure"
          className={cancelReason === null ? "" : "line-through"}
        >
          {formatRelativeDay(startsAt, datePart(now))},{" "}
          {formatTimeRange(startsAt, endsAt)}
        </Text>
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
