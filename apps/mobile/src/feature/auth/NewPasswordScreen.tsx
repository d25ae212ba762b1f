import MailCheck from "lucide-react-native/icons/mail-check";
import { useTranslation } from "react-i18next";

import { PasswordField } from "../../components/form/PasswordField";
import { SubmitButton } from "../../components/form/SubmitButton";
import { TextField } from "../../components/form/TextField";
import { Note } from "../../components/Note";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/routes";
import { useNewPasswordForm } from "./useNewPasswordForm";

export function NewPasswordScreen({ route }: ScreenProps<"NewPassword">) {
  const { t } = useTranslation("auth");
  const { email } = route.params;
  const { form, submission, resend, isResending } = useNewPasswordForm(email);

  return (
    <Screen
      footer={
        <SubmitButton label={t("reset.submit")} submission={submission} />
      }
    >
      <Note
        tone="brand"
        icon={MailCheck}
        title={t("reset.sentTitle")}
        text={t("reset.sent", { email })}
        action={{
          saves: true,
          label: t("reset.resend"),
          loading: isResending,
          onPress: resend,
        }}
      />
      <TextField
        form={form}
        name="code"
        label={t("reset.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        next="password"
      />
      <PasswordField
        form={form}
        name="password"
        label={t("reset.password")}
        hint={t("reset.passwordHint")}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
