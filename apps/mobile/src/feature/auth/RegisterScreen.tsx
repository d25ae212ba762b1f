import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { EmailField } from "../../components/form/EmailField";
import { PasswordField } from "../../components/form/PasswordField";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Screen } from "../../components/Screen";
import { TermsNotice } from "../legal/TermsNotice";
import { AgeFields } from "./AgeFields";
import { NameField } from "./NameField";
import { useRegisterForm } from "./useRegisterForm";

export function RegisterScreen() {
  const { t } = useTranslation("auth");
  const { form, submission } = useRegisterForm();

  return (
    <Screen
      footer={
        <SubmitButton label={t("register.submit")} submission={submission} />
      }
    >
      <NameField form={form} name="displayName" next="email" />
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
      <FormProvider {...form}>
        <AgeFields onSubmit={submission.submit} />
      </FormProvider>
      <TermsNotice />
    </Screen>
  );
}
