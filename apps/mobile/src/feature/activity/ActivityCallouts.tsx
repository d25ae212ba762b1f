import type { Activity } from "@lednacek/types/activity";
import Archive from "lucide-react-native/icons/archive";
import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Note } from "../../components/Note";
import { Row } from "../../components/Row";
import { standingIn } from "./standing";
import { useOrganizerPrompts } from "./useOrganizerPrompts";

/** What should be seen without scrolling: the archive, or what waits for an organizer. */
export function ActivityCallouts({ activity }: { activity: Activity }) {
  const { t } = useTranslation("activity");
  const prompts = useOrganizerPrompts({
    activityId: activity.id,
    requestCount: activity.requestCount,
    lastSeasonEnd: (activity.nextSeason ?? activity).seasonEnd,
  });

  if (activity.archived)
    return (
      <Note
        tone="muted"
        icon={Archive}
        title={t("archive.title")}
        text={t("archive.text")}
      />
    );
  if (!standingIn(activity).isAdministrator) return null;

  return prompts.map(({ icon, ...prompt }) => (
    <Card key={prompt.title} variant="flush">
      <Row leading={<IconTile icon={icon} tone="attention" />} {...prompt} />
    </Card>
  ));
}
