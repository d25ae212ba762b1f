import type { Activity } from "@lednacek/types/activity";
import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Note } from "../../components/Note";
import { Row } from "../../components/Row";
import { SeasonPrompt } from "./SeasonPrompt";
import { standingIn } from "./standing";

/** What should be seen without scrolling: the archive, or what waits for an organizer. */
export function ActivityCallouts({ activity }: { activity: Activity }) {
  const { t } = useTranslation("activity");
  const navigation = useNavigation();
  const { id: activityId, requestCount, nextSeason } = activity;

  if (activity.archived)
    return (
      <Note
        tone="muted"
        icon={Archive}
        title={t("archive.title")}
        text={t("archive.text")}
      />
    );
  if (!standingIn(activity).administers) return null;

  return (
    <>
      {requestCount > 0 && (
        <Card variant="flush">
          <Row
            leading={<IconTile icon={UserPlus} tone="attention" />}
            title={t("detail.waiting", { count: requestCount })}
            onPress={() => navigation.navigate("Members", { activityId })}
          />
        </Card>
      )}
      {!nextSeason && (
        <SeasonPrompt activityId={activityId} seasonEnd={activity.seasonEnd} />
      )}
    </>
  );
}
