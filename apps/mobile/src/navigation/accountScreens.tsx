import { t } from "@lednacek/i18n";

import { Screen } from "../components/Screen";
import { RegisterScreen } from "../feature/auth/RegisterScreen";
import { SignInScreen } from "../feature/auth/SignInScreen";
import { Stack, Tabs } from "./navigators";

export const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      options={{ title: t("appName"), headerShown: false }}
    />
    <Stack.Screen
      name="Register"
      component={RegisterScreen}
      options={{ title: t("auth:register.title") }}
    />
  </Stack.Group>
);

export const pendingGuardianScreens = (
  <Stack.Group>
    <Stack.Screen name="PendingGuardian" options={{ title: t("appName") }}>
      {() => <Screen />}
    </Stack.Screen>
  </Stack.Group>
);

/** Open to a child who waits for a guardian, too. */
export const accountScreens = <Stack.Group>{null}</Stack.Group>;

export const profileTab = (
  <Tabs.Screen name="Profile">{() => <Screen />}</Tabs.Screen>
);
