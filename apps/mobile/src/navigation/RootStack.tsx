import { t } from "@lednacek/i18n";
import type { User } from "@lednacek/types/user";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { useAuth } from "../feature/auth/AuthContext";
import { useUserQuery } from "../feature/auth/authQueries";
import { LaunchFailure } from "../feature/auth/LaunchFailure";
import {
  accountScreens,
  blockedScreen,
  pendingGuardianScreens,
  signedOutScreens,
} from "./accountScreens";
import { activityScreens } from "./activityScreens";
import { attendanceScreens } from "./attendanceScreens";
import { diaryScreens } from "./diaryScreens";
import { HomeTabs } from "./HomeTabs";
import { memberScreens } from "./memberScreens";
import { Stack } from "./navigators";

const screenOptions: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleAlign: "center",
  headerTitleStyle: { fontSize: 18 },
  headerBackTitle: t("back"),
  headerBackButtonDisplayMode: "minimal",
  // The long-press menu would jump past the question about unsaved edits.
  headerBackButtonMenuEnabled: false,
};

// Each stage opens on its first screen.
const screensOfStage = {
  signedOut: signedOutScreens,
  pendingGuardian: (
    <>
      {pendingGuardianScreens}
      {accountScreens}
    </>
  ),
  blocked: (
    <>
      {blockedScreen}
      {accountScreens}
    </>
  ),
  active: (
    <>
      <Stack.Screen
        name="Home"
        component={HomeTabs}
        options={{ headerShown: false }}
      />
      {activityScreens}
      {attendanceScreens}
      {memberScreens}
      {diaryScreens}
      {accountScreens}
    </>
  ),
};

function stageOf(
  isSignedIn: boolean,
  user: User | undefined,
): keyof typeof screensOfStage {
  if (!isSignedIn) return "signedOut";
  return user?.status ?? "active";
}

export function RootStack() {
  const { isSignedIn } = useAuth();
  const user = useUserQuery();
  if (user.isLoadingError)
    return <LaunchFailure error={user.error} onRetry={user.refetch} />;

  const stage = stageOf(isSignedIn, user.data);
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Group navigationKey={stage}>{screensOfStage[stage]}</Stack.Group>
    </Stack.Navigator>
  );
}
