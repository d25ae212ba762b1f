import { useTranslation } from "react-i18next";

import { DateField } from "../../components/form/DateField";
import { EmailField } from "../../components/form/EmailField";
import { PasswordField } from "../../components/form/PasswordField";
import { SubmitButton } from "../../components/form/SubmitButton";
import { TextField } from "../../components/form/TextField";
import { Screen } from "../../components/Screen";
import { useRegisterForm } from "./useRegisterForm";

export function RegisterScreen() {
  const { t } = useTranslation("auth");
  const { form, today, asksForGuardian, submission } = useRegisterForm();

  return (
    <Screen
      footer={
        <SubmitButton label={t("register.submit")} submission={submission} />
      }
    >
      <TextField
        form={form}
        name="displayName"
        label={t("register.name")}
        hint={t("register.nameHint")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        next="email"
      />
      <EmailField
        form={form}
        name="email"
        label={t("email")}
        textContentType="username"
        next="password"
      />
      <PasswordField
        form={form}
        name="password"
        label={t("password")}
        hint={t("register.passwordHint")}
        autoComplete="new-password"
        returnKeyType="done"
      />
      <DateField
        form={form}
        name="birthDate"
        label={t("register.birthDate")}
        hint={t("register.birthDateHint")}
        max={today}
      />
      {asksForGuardian && (
        <EmailField
          form={form}
          name="guardianContact"
          label={t("register.guardianContact")}
          hint={t("register.guardianContactHint")}
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
      )}
    </Screen>
  );
}
