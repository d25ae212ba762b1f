import { t } from "@lednacek/i18n";

import { ActivityScreen } from "../feature/activity/ActivityScreen";
import { ActivityEditorScreen } from "../feature/activityEditor/ActivityEditorScreen";
import { NewSeasonScreen } from "../feature/activityEditor/NewSeasonScreen";
import { DiscoverScreen } from "../feature/discover/DiscoverScreen";
import { InvitationScreen } from "../feature/invitation/InvitationScreen";
import { Stack } from "./navigators";

export const activityScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Discover"
      component={DiscoverScreen}
      options={{ title: t("discover:title") }}
    />
    <Stack.Screen
      name="Activity"
      component={ActivityScreen}
      options={{ title: t("activity:detail.title"), headerTitle: "" }}
    />
    <Stack.Screen
      name="ActivityEditor"
      component={ActivityEditorScreen}
      options={({ route }) => ({
        title: t(
          route.params
            ? "activity:editor.editTitle"
            : "activity:editor.newTitle",
        ),
      })}
    />
    <Stack.Screen
      name="NewSeason"
      component={NewSeasonScreen}
      options={{ title: t("activity:season.new") }}
    />
    <Stack.Screen
      name="Invitation"
      component={InvitationScreen}
      options={{ title: t("invitation:title") }}
    />
  </Stack.Group>
);
