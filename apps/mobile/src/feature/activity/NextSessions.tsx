import type { Activity } from "@lednacek/types/activity";
import { useNavigation } from "@react-navigation/native";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SessionRow } from "../session/SessionRow";
import { standingIn } from "./standing";

export function NextSessions({ activity }: { activity: Activity }) {
  const { t } = useTranslation("activity");
  const navigation = useNavigation();
  const { id: activityId, nextSessions } = activity;
  const { isMember } = standingIn(activity);

  const openAll = () => navigation.navigate("Sessions", { activityId });
  const open = (sessionId: string) =>
    navigation.navigate("Session", { activityId, sessionId });

  return (
    <>
      <SectionTitle
        title={t("detail.nextSessions")}
        action={
          isMember && (
            <Button
              variant="link"
              label={t("detail.allSessions")}
              onPress={openAll}
            />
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
        {nextSessions.length === 0 && (
          <Row icon={CalendarOff} title={t("detail.noSessions")} />
        )}
      </RowGroup>
    </>
  );
}
