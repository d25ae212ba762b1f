import type { FoundActivity } from "@lednacek/types/discover";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Divider } from "../../components/Divider";
import { Text } from "../../components/Text";
import { FoundActivityRow } from "./FoundActivityRow";

type PinnedActivitiesProps = { activities: FoundActivity[] };

/** What lies under the chosen pin. The count tells that there is more to scroll to. */
export function PinnedActivities({ activities }: PinnedActivitiesProps) {
  const { t } = useTranslation("discover");
  const count = activities.length;

  return (
    <ScrollView alwaysBounceVertical={false}>
      {count > 1 && (
        <Text variant="label" tone="muted" className="px-4 py-3">
          {t("nearby", { count })}
        </Text>
      )}
      {activities.map((activity) => (
        <Fragment key={activity.id}>
          {count > 1 && <Divider />}
          <FoundActivityRow activity={activity} />
        </Fragment>
      ))}
    </ScrollView>
  );
}
