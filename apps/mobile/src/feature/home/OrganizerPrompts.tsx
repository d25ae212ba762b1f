import type { HomeActivity } from "@lednacek/types/home";
import { Fragment } from "react";

import { Divider } from "../../components/Divider";
import { Row } from "../../components/Row";
import { useOrganizerPrompts } from "../activity/useOrganizerPrompts";

export function OrganizerPrompts({ activity }: { activity: HomeActivity }) {
  const prompts = useOrganizerPrompts({
    activityId: activity.id,
    requestCount: activity.waitingRequests,
    lastSeasonEnd: activity.seasonEnd,
  });

  return prompts.map((prompt) => (
    <Fragment key={prompt.title}>
      <Divider />
      <Row {...prompt} />
    </Fragment>
  ));
}
