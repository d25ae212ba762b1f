import { formatDate } from "@lednacek/i18n/formatDate";
import type { Activity } from "@lednacek/types/activity";
import { useNavigation } from "@react-navigation/native";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useTranslation } from "react-i18next";

import { useToday } from "../../api/useToday";
import { Button } from "../../components/Button";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SessionRow } from "../session/SessionRow";
import { standingIn } from "./standing";

type NextSessionsProps = { activity: Activity; invitation: string | undefined };

/** A member has the calendar among the shortcuts. A visitor finds it here. */
function SectionLink({ activity, invitation }: NextSessionsProps) {
  const { t } = useTranslation("activity");
  const navigation = useNavigation();
  const activityId = activity.id;

  if (standingIn(activity).isMember)
    return (
      <Button
        variant="link"
        label={t("detail.allSessions")}
        onPress={() => navigation.navigate("Sessions", { activityId })}
      />
    );
  return (
    <Button
      variant="link"
      label={t("detail.toCalendar")}
      onPress={() =>
        navigation.navigate("Calendar", { activityId, invitation })
      }
    />
  );
}

function NoSessions({ activity }: { activity: Activity }) {
  const { t } = useTranslation("activity");
  const hasSeasonEnded = activity.seasonEnd < useToday();
  const date = formatDate(activity.seasonEnd);

  return (
    <Row
      icon={CalendarOff}
      title={t("detail.noSessions")}
      subtitle={hasSeasonEnded ? t("season.ended", { date }) : null}
    />
  );
}

export function NextSessions({ activity, invitation }: NextSessionsProps) {
  const { t } = useTranslation("activity");
  const navigation = useNavigation();
  const { nextSessions } = activity;
  const { isMember } = standingIn(activity);
  const hasSessions = nextSessions.length > 0;

  const open = (sessionId: string) =>
    navigation.navigate("Session", { sessionId });

  return (
    <>
      <SectionTitle
        title={t("detail.nextSessions")}
        action={
          (isMember || hasSessions) && (
            <SectionLink activity={activity} invitation={invitation} />
          )
        }
      />
      <RowGroup>
        {nextSessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            onPress={isMember ? () => open(session.id) : undefined}
          />
        ))}
        {!hasSessions && <NoSessions activity={activity} />}
      </RowGroup>
    </>
  );
}
