import { zodResolver } from "@hookform/resolvers/zod";
import { nameSchema } from "@lednacek/types/user";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SubmitButton } from "../../components/form/SubmitButton";
import { useLeaveGuard } from "../../components/form/useLeaveGuard";
import { useSubmit } from "../../components/form/useSubmit";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/routes";
import { useUser } from "../auth/authQueries";
import { NameField } from "../auth/NameField";
import { useChangeProfile } from "./accountQueries";

export function EditNameScreen({ navigation }: ScreenProps<"EditName">) {
  const { t } = useTranslation();
  const user = useUser();
  const change = useChangeProfile();
  const form = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName: user?.displayName ?? "" },
  });
  useLeaveGuard(form);
  const submission = useSubmit(
    form,
    async (name) => {
      await change.mutateAsync(name);
      navigation.goBack();
    },
    { isShort: true },
  );

  return (
    <Screen footer={<SubmitButton label={t("save")} submission={submission} />}>
      <NameField
        form={form}
        name="displayName"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
