import { useTranslation } from "react-i18next";

import { EmailField } from "../../components/form/EmailField";
import { PasswordField } from "../../components/form/PasswordField";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Screen } from "../../components/Screen";
import { GuardianField } from "../guardian/GuardianField";
import { TermsNotice } from "../legal/TermsNotice";
import { BirthDateField } from "./BirthDateField";
import { NameField } from "./NameField";
import { useRegisterForm } from "./useRegisterForm";

export function RegisterScreen() {
  const { t } = useTranslation("auth");
  const { form, asksForGuardian, submission } = useRegisterForm();

  return (
    <Screen
      footer={
        <SubmitButton label={t("register.submit")} submission={submission} />
      }
    >
      <BirthDateField form={form} name="birthDate" />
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
        {...(asksForGuardian
          ? { next: "guardianContact" }
          : { returnKeyType: "go", onSubmitEditing: submission.submit })}
      />
      {asksForGuardian && (
        <GuardianField
          form={form}
          name="guardianContact"
          onSubmitEditing={submission.submit}
        />
      )}
      <TermsNotice />
    </Screen>
  );
}
