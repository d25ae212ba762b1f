import type { Activity } from "@lednacek/types/activity";

import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { useOrganizerPrompts } from "./useOrganizerPrompts";

export function OrganizerCallouts({ activity }: { activity: Activity }) {
  const prompts = useOrganizerPrompts({
    activityId: activity.id,
    requestCount: activity.requestCount,
    lastSeasonEnd: (activity.nextSeason ?? activity).seasonEnd,
  });

  return prompts.map(({ icon, ...prompt }) => (
    <Card key={prompt.title} variant="flush">
      <Row leading={<IconTile icon={icon} tone="attention" />} {...prompt} />
    </Card>
  ));
}
