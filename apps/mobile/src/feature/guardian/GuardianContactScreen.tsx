import { zodResolver } from "@hookform/resolvers/zod";
import { guardianContactSchema } from "@lednacek/types/user";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SubmitButton } from "../../components/form/SubmitButton";
import { useLeaveGuard } from "../../components/form/useLeaveGuard";
import { useSubmit } from "../../components/form/useSubmit";
import { Screen } from "../../components/Screen";
import { showToast } from "../../components/toast";
import type { ScreenProps } from "../../navigation/routes";
import { useCorrectGuardian } from "../account/accountQueries";
import { useUser } from "../auth/authQueries";
import { GuardianField } from "./GuardianField";

export function GuardianContactScreen({
  navigation,
}: ScreenProps<"GuardianContact">) {
  const { t } = useTranslation("guardian");
  const user = useUser();
  const correction = useCorrectGuardian();
  const form = useForm({
    resolver: zodResolver(guardianContactSchema),
    defaultValues: { guardianContact: user?.guardianContact ?? "" },
  });
  useLeaveGuard(form);
  const submission = useSubmit(
    form,
    async ({ guardianContact }) => {
      await correction.mutateAsync(guardianContact);
      showToast(t("pending.sent"));
      navigation.goBack();
    },
    { isShort: true },
  );

  return (
    <Screen
      footer={
        <SubmitButton label={t("correction.submit")} submission={submission} />
      }
    >
      <GuardianField
        form={form}
        name="guardianContact"
        hint={t("correction.hint")}
        autoFocus
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
