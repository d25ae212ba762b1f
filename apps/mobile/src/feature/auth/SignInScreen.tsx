import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/Button";
import { EmailField } from "../../components/form/EmailField";
import { PasswordField } from "../../components/form/PasswordField";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/routes";
import { useGoogleButton } from "./useGoogleButton";
import { useSignInForm } from "./useSignInForm";
import { Welcome } from "./Welcome";

/** Keeps the button under the password above the keyboard. */
const ROOM_FOR_BUTTON = 148;

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const { t } = useTranslation("auth");
  const { form, submission } = useSignInForm();
  const google = useGoogleButton();
  const resetPassword = () =>
    navigation.navigate("PasswordReset", { email: form.getValues("email") });

  return (
    <Screen headerless roomBelowCaret={ROOM_FOR_BUTTON}>
      <View className="grow justify-center gap-3 px-2">
        <Welcome />
        <EmailField
          form={form}
          name="email"
          label={t("email")}
          autoComplete="username"
          next="password"
        />
        <PasswordField
          form={form}
          name="password"
          label={t("password")}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
        <Button
          variant="link"
          label={t("reset.title")}
          onPress={resetPassword}
          className="-my-3 self-end"
        />
        <SubmitButton label={t("signIn.submit")} submission={submission} />
        {google && (
          <>
            <Text variant="caption" tone="muted" className="-my-1 text-center">
              {t("google.or")}
            </Text>
            <SubmitButton
              variant="secondary"
              label={t("google.submit")}
              submission={google}
            />
          </>
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-center pl-4">
        <Text tone="muted" className="-mr-2.5">
          {t("signIn.noAccount")}
        </Text>
        <Button
          variant="quiet"
          label={t("signIn.register")}
          onPress={() => navigation.navigate("Register")}
        />
      </View>
    </Screen>
  );
}
