import { Screen } from "../components/Screen";
import { Stack, Tabs } from "./navigators";

export const diaryTab = (
  <Tabs.Screen name="Diary">{() => <Screen />}</Tabs.Screen>
);

export const diaryScreens = <Stack.Group>{null}</Stack.Group>;
