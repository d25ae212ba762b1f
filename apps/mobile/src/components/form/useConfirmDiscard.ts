import { useTranslation } from "react-i18next";

import { useDevice } from "../../device/DeviceContext";

/** Gives what asks whether a form's edits may be thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useDevice();

  return () =>
    dialogs.confirm({
      title: t("leave.title"),
      message: t("leave.message"),
      confirmLabel: t("leave.discard"),
      cancelLabel: t("leave.stay"),
      destructive: true,
    });
}
