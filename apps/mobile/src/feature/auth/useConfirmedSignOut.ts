import { useTranslation } from "react-i18next";

import { useDevice } from "../../device/DeviceContext";
import { useSignOut } from "./authQueries";

export function useConfirmedSignOut(): () => Promise<void> {
  const { t } = useTranslation(["account", "auth"]);
  const { dialogs } = useDevice();
  const signOut = useSignOut();

  return async () => {
    const isConfirmed = await dialogs.confirm({
      title: t("signOut.question"),
      message: t("signOut.message"),
      confirmLabel: t("auth:signOut"),
    });
    if (isConfirmed) await signOut();
  };
}
