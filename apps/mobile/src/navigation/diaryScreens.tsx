import { t } from "@lednacek/i18n";

import { EntryEditorScreen } from "../feature/diary/editor/EntryEditorScreen";
import { EntryScreen } from "../feature/diary/entry/EntryScreen";
import { DiaryScreen } from "../feature/diary/list/DiaryScreen";
import { Stack, Tabs } from "./navigators";

export const diaryTab = <Tabs.Screen name="Diary" component={DiaryScreen} />;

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
  </Stack.Group>
);
