import { useTranslation } from "react-i18next";

import { showFailure } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useSignOut } from "./authQueries";

export function useConfirmedSignOut() {
  const { t } = useTranslation(["account", "auth"]);
  const { dialogs } = useDevice();
  const signingOut = useSignOut();

  async function signOut(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("signOut.question"),
      message: t("signOut.message"),
      confirmLabel: t("auth:signOut"),
    });
    if (isConfirmed) signingOut.mutate(undefined, { onError: showFailure });
  }

  return { signOut, isSigningOut: signingOut.isPending };
}
