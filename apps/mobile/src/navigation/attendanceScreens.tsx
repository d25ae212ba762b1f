import { Screen } from "../components/Screen";
import { Stack, Tabs } from "./navigators";

export const activitiesTab = (
  <Tabs.Screen name="Activities">{() => <Screen />}</Tabs.Screen>
);

export const attendanceScreens = <Stack.Group>{null}</Stack.Group>;
