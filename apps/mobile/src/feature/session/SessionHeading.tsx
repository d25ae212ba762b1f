import { datePart } from "@lednacek/domain/calendarDate";
import {
  capitalize,
  formatRelativeDay,
  formatTimeRange,
} from "@lednacek/i18n/formatDate";
import type { SessionDetail } from "@lednacek/types/session";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../components/Badge";
import { Note } from "../../components/Note";
import { Text } from "../../components/Text";
import { ActivityName } from "../activity/ActivityName";

type SessionHeadingProps = { session: SessionDetail; now: string };

export function SessionHeading({ session, now }: SessionHeadingProps) {
  const { t } = useTranslation("session");
  const { startsAt, endsAt, cancelReason, oneOff, hasOwnPin } = session;
  const tone = cancelReason === null ? "ink" : "muted";

  return (
    <>
      <View className="gap-1">
        {/* Two texts, so that a narrow screen breaks before the hours and not between them. */}
        <View
          accessible
          role="heading"
          className="flex-row flex-wrap gap-x-2.5"
        >
          <Text variant="figure" tone={tone}>
            {formatRelativeDay(startsAt, datePart(now))}
          </Text>
          <Text variant="figure" tone={tone} weight="regular">
            {formatTimeRange(startsAt, endsAt)}
          </Text>
        </View>
        <ActivityName name={session.activityName} />
      </View>
      {oneOff && (
        <View className="flex-row flex-wrap gap-2">
          <Badge label={t("oneOff")} />
          {hasOwnPin && <Badge tone="attention" label={t("detail.ownPlace")} />}
        </View>
      )}
      {cancelReason !== null && (
        <Note
          tone="attention"
          icon={CalendarX}
          title={t("detail.cancelledTitle")}
          text={capitalize(cancelReason)}
        />
      )}
    </>
  );
}
