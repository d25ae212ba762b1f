import { zodResolver } from "@hookform/resolvers/zod";
import { mailRequestSchema } from "@lednacek/types/auth";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { EmailField } from "../../components/form/EmailField";
import { SubmitButton } from "../../components/form/SubmitButton";
import { useSubmit } from "../../components/form/useSubmit";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/routes";
import { useSendResetCode } from "./authQueries";

export function PasswordResetScreen({
  route,
  navigation,
}: ScreenProps<"PasswordReset">) {
  const { t } = useTranslation("auth");
  const sendCode = useSendResetCode();
  const form = useForm({
    resolver: zodResolver(mailRequestSchema),
    defaultValues: route.params,
  });
  const submission = useSubmit(
    form,
    async ({ email }) => {
      await sendCode.mutateAsync(email);
      if (navigation.isFocused()) navigation.navigate("NewPassword", { email });
    },
    { isShort: true },
  );

  return (
    <Screen
      footer={<SubmitButton label={t("reset.send")} submission={submission} />}
    >
      <Text tone="muted" className="mb-2">
        {t("reset.intro")}
      </Text>
      <EmailField
        form={form}
        name="email"
        label={t("email")}
        autoComplete="username"
        autoFocus={!route.params.email}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
