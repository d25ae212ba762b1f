import { t } from "@lednacek/i18n";

import { CalendarScreen } from "../feature/calendar/CalendarScreen";
import { MembersScreen } from "../feature/membership/MembersScreen";
import { NoticeComposerScreen } from "../feature/notice/NoticeComposerScreen";
import { NoticesScreen } from "../feature/notice/NoticesScreen";
import { ReportScreen } from "../feature/report/ReportScreen";
import { Stack } from "./navigators";

export const memberScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Members"
      component={MembersScreen}
      options={{ title: t("membership:title") }}
    />
    <Stack.Screen
      name="Notices"
      component={NoticesScreen}
      options={{ title: t("notice:title") }}
    />
    <Stack.Screen
      name="NoticeComposer"
      component={NoticeComposerScreen}
      options={{ title: t("notice:composer.title") }}
    />
    <Stack.Screen
      name="Calendar"
      component={CalendarScreen}
      options={{ title: t("calendar:title") }}
    />
    <Stack.Screen
      name="Report"
      component={ReportScreen}
      options={({ route }) => ({
        title: t(`report:title.${route.params.subject}`),
      })}
    />
  </Stack.Group>
);
