import { t } from "@lednacek/i18n";

import { AttendanceScreen } from "../feature/attendance/AttendanceScreen";
import { MyAttendanceScreen } from "../feature/attendance/MyAttendanceScreen";
import { CheckInScreen } from "../feature/checkIn/CheckInScreen";
import { RankingScreen } from "../feature/ranking/RankingScreen";
import { NewSessionScreen } from "../feature/session/NewSessionScreen";
import { SessionScreen } from "../feature/session/SessionScreen";
import { SessionsScreen } from "../feature/session/SessionsScreen";
import { Stack } from "./navigators";

export const attendanceScreens = (
  <Stack.Group>
    <Stack.Screen
      name="CheckIn"
      component={CheckInScreen}
      options={{
        title: t("checkIn:title"),
        headerShown: false,
        animation: "slide_from_bottom",
      }}
    />
    <Stack.Screen
      name="Sessions"
      component={SessionsScreen}
      options={{ title: t("session:list.title") }}
    />
    <Stack.Screen
      name="Session"
      component={SessionScreen}
      options={{ title: t("session:detail.title") }}
    />
    <Stack.Screen
      name="NewSession"
      component={NewSessionScreen}
      options={{ title: t("session:new.title") }}
    />
    <Stack.Screen
      name="Ranking"
      component={RankingScreen}
      options={{ title: t("ranking:title") }}
    />
    <Stack.Screen
      name="Attendance"
      component={AttendanceScreen}
      options={{ title: t("attendance:title") }}
    />
    <Stack.Screen
      name="MyAttendance"
      component={MyAttendanceScreen}
      options={{ title: t("attendance:mine.title") }}
    />
  </Stack.Group>
);
