import type { Activity } from "@lednacek/types/activity";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";

import { Note } from "../../components/Note";
import type { Loadable } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SectionTitle } from "../../components/SectionTitle";
import { Text } from "../../components/Text";
import { ActivityHeading } from "./ActivityHeading";
import { ActivityLinks } from "./ActivityLinks";
import { ActivityMenu } from "./ActivityMenu";
import { MeetingCard } from "./MeetingCard";
import { NextSessions } from "./NextSessions";
import { OrganizerCallouts } from "./OrganizerCallouts";
import { Shortcuts } from "./Shortcuts";
import { StandingNote } from "./StandingNote";
import { standingIn } from "./standing";
import { useMainAction } from "./useMainAction";

type ActivityDetailProps = {
  activity: Activity;
  invitation: string | undefined;
  query: Loadable<Activity>;
};

/** A visitor reads the description first. A member knows it, and comes for the sessions. */
export function ActivityDetail({
  activity,
  invitation,
  query,
}: ActivityDetailProps) {
  const { t } = useTranslation("activity");
  const mainAction = useMainAction(activity, invitation);
  const { isMember, isAdministrator } = standingIn(activity);
  const description = activity.description !== "" && (
    <Text selectable className="pb-1">
      {activity.description}
    </Text>
  );

  return (
    <Screen refreshes={query} footer={mainAction}>
      <ActivityMenu activity={activity} invitation={invitation} />
      <ActivityHeading activity={activity} />
      <StandingNote activity={activity} />
      {isAdministrator && !activity.archived && (
        <OrganizerCallouts activity={activity} />
      )}
      {!isMember && description}
      <MeetingCard activity={activity} />
      {isMember && <Shortcuts activity={activity} />}
      <NextSessions activity={activity} invitation={invitation} />
      {activity.kind === "coldWater" && (
        <Note icon={LifeBuoy} text={t("detail.safety")} />
      )}
      {isMember && description && (
        <>
          <SectionTitle title={t("detail.about")} />
          {description}
        </>
      )}
      {isMember && <ActivityLinks activity={activity} />}
    </Screen>
  );
}
