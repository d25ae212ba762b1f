import type { OwnedActivity } from "@lednacek/types/user";
import { useTranslation } from "react-i18next";

import { submissionOf } from "../../components/form/submissionOf";
import type { Submission } from "../../components/form/useSubmit";
import { showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useAuth } from "../auth/AuthContext";
import { useDeleteAccount } from "./accountQueries";

export function useAccountDeletion(owned: OwnedActivity[] = []): Submission {
  const { t } = useTranslation(["account", "common"]);
  const { dialogs } = useDevice();
  const { forgetSignIn } = useAuth();
  const deletion = useDeleteAccount(() => {
    showToast(t("deletion.done"));
    return forgetSignIn();
  });

  function warning(): string {
    const names = owned
      .filter(({ canHandOver }) => canHandOver)
      .map(({ name }) => name)
      .join(", ");
    if (!names) return t("deletion.whatGoes");
    return `${t("deletion.whatGoes")}\n\n${t("deletion.ending", { names })}`;
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("deletion.question"),
      message: warning(),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return submissionOf(deletion, confirmAndDelete);
}
