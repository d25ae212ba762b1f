import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/Button";
import { EmailField } from "../../components/form/EmailField";
import { PasswordField } from "../../components/form/PasswordField";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Mark } from "../../components/Mark";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/routes";
import { useGoogleButton } from "./useGoogleButton";
import { useSignInForm } from "./useSignInForm";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const { t } = useTranslation(["auth", "common"]);
  const { form, submission } = useSignInForm();
  const google = useGoogleButton();
  const resetPassword = () =>
    navigation.navigate("PasswordReset", { email: form.getValues("email") });

  return (
    <Screen headerless>
      <View className="grow justify-center gap-3 px-2">
        <Mark size={84} />
        <View className="mb-3 gap-1">
          <Text role="heading" variant="title">
            {t("common:appName")}
          </Text>
          <Text variant="lead" tone="muted">
            {t("common:tagline")}
          </Text>
        </View>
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
