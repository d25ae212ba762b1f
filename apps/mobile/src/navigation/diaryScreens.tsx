import { t } from "@lednacek/i18n";

import { EntryEditorScreen } from "../feature/diary/editor/EntryEditorScreen";
import { EntryScreen } from "../feature/diary/entry/EntryScreen";
import { ExportScreen } from "../feature/export/ExportScreen";
import { ShareImageScreen } from "../feature/share/ShareImageScreen";
import { StatisticsScreen } from "../feature/statistics/StatisticsScreen";
import { Stack } from "./navigators";

export const diaryScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Entry"
      component={EntryScreen}
      options={{ title: t("diary:entry.title") }}
    />
    <Stack.Screen
      name="EntryEditor"
      component={EntryEditorScreen}
      options={({ route }) => ({
        title: t(
          "newType" in route.params
            ? "diary:editor.newTitle"
            : "diary:editor.editTitle",
        ),
      })}
    />
    <Stack.Screen
      name="Statistics"
      component={StatisticsScreen}
      // A swipe across a chart reads its values, so only the screen's edge goes back.
      options={{
        title: t("statistics:title"),
        fullScreenGestureEnabled: false,
      }}
    />
    <Stack.Screen
      name="ShareImage"
      component={ShareImageScreen}
      options={{ title: t("share:title") }}
    />
    <Stack.Screen
      name="Export"
      component={ExportScreen}
      options={{ title: t("export:title") }}
    />
  </Stack.Group>
);
