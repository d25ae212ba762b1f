import { t } from "@lednacek/i18n";

import { BlockedScreen } from "../feature/account/BlockedScreen";
import { DeleteAccountScreen } from "../feature/account/DeleteAccountScreen";
import { EditNameScreen } from "../feature/account/EditNameScreen";
import { HandOverScreen } from "../feature/account/HandOverScreen";
import { ProfileScreen } from "../feature/account/ProfileScreen";
import { GoogleRegisterScreen } from "../feature/auth/GoogleRegisterScreen";
import { NewPasswordScreen } from "../feature/auth/NewPasswordScreen";
import { PasswordResetScreen } from "../feature/auth/PasswordResetScreen";
import { RegisterScreen } from "../feature/auth/RegisterScreen";
import { SignInScreen } from "../feature/auth/SignInScreen";
import { GuardianContactScreen } from "../feature/guardian/GuardianContactScreen";
import { PendingGuardianScreen } from "../feature/guardian/PendingGuardianScreen";
import { Stack } from "./navigators";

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
    <Stack.Screen
      name="GoogleRegister"
      component={GoogleRegisterScreen}
      options={{ title: t("auth:register.title") }}
    />
    <Stack.Screen
      name="PasswordReset"
      component={PasswordResetScreen}
      options={{ title: t("auth:reset.title") }}
    />
    <Stack.Screen
      name="NewPassword"
      component={NewPasswordScreen}
      options={{ title: t("auth:reset.newTitle") }}
    />
  </Stack.Group>
);

export const pendingGuardianScreens = (
  <Stack.Group>
    <Stack.Screen
      name="PendingGuardian"
      component={PendingGuardianScreen}
      options={{ title: t("appName") }}
    />
    <Stack.Screen
      name="GuardianContact"
      component={GuardianContactScreen}
      options={{ title: t("guardian:title") }}
    />
    <Stack.Screen
      name="Settings"
      component={ProfileScreen}
      options={{ title: t("tabs.profile") }}
    />
  </Stack.Group>
);

export const blockedScreen = (
  <Stack.Screen
    name="Blocked"
    component={BlockedScreen}
    options={{ title: t("appName") }}
  />
);

/** Open to a blocked user and to a child who waits for a guardian, too. */
export const accountScreens = (
  <Stack.Group>
    <Stack.Screen
      name="EditName"
      component={EditNameScreen}
      options={{ title: t("account:profile.nameTitle") }}
    />
    <Stack.Screen
      name="DeleteAccount"
      component={DeleteAccountScreen}
      options={{ title: t("account:deletion.title") }}
    />
    <Stack.Screen
      name="HandOver"
      component={HandOverScreen}
      options={{ title: t("account:handOver.title") }}
    />
  </Stack.Group>
);
