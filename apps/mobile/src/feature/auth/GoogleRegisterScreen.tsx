import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SubmitButton } from "../../components/form/SubmitButton";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/routes";
import { TermsNotice } from "../legal/TermsNotice";
import { AgeFields } from "./AgeFields";
import { NameField } from "./NameField";
import { useGoogleRegisterForm } from "./useGoogleRegisterForm";

export function GoogleRegisterScreen({ route }: ScreenProps<"GoogleRegister">) {
  const { t } = useTranslation("auth");
  const { form, submission } = useGoogleRegisterForm(route.params);

  return (
    <Screen
      footer={
        <SubmitButton label={t("register.submit")} submission={submission} />
      }
    >
      <Text tone="muted" className="mb-2">
        {t("google.lastStep")}
      </Text>
      <NameField form={form} name="displayName" returnKeyType="done" />
      <FormProvider {...form}>
        <AgeFields onSubmit={submission.submit} />
      </FormProvider>
      <TermsNotice />
    </Screen>
  );
}
