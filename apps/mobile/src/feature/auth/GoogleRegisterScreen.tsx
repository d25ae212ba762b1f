import { useTranslation } from "react-i18next";

import { SubmitButton } from "../../components/form/SubmitButton";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/routes";
import { GuardianField } from "../guardian/GuardianField";
import { TermsNotice } from "../legal/TermsNotice";
import { BirthDateField } from "./BirthDateField";
import { NameField } from "./NameField";
import { useGoogleRegisterForm } from "./useGoogleRegisterForm";

export function GoogleRegisterScreen({ route }: ScreenProps<"GoogleRegister">) {
  const { t } = useTranslation("auth");
  const { form, asksForGuardian, submission } = useGoogleRegisterForm(
    route.params,
  );

  return (
    <Screen
      footer={
        <SubmitButton label={t("register.submit")} submission={submission} />
      }
    >
      <Text tone="muted" className="mb-2">
        {t("google.lastStep")}
      </Text>
      <BirthDateField form={form} name="birthDate" />
      <NameField
        form={form}
        name="displayName"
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
