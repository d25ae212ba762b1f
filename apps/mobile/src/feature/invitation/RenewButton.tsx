import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { showFailure, showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useRenewInvitation } from "./invitationQueries";

export function RenewButton({ activityId }: { activityId: string }) {
  const { t } = useTranslation("invitation");
  const { dialogs } = useDevice();
  const renew = useRenewInvitation(activityId);

  async function confirmAndRenew(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("renewQuestion"),
      message: t("renewConsequences"),
      confirmLabel: t("renewConfirm"),
      destructive: true,
    });
    if (!isConfirmed) return;
    renew.mutate(undefined, {
      onSuccess: () => showToast(t("renewed")),
      onError: showFailure,
    });
  }

  return (
    <Button
      saves
      variant="quiet"
      icon={RefreshCw}
      label={t("renew")}
      loading={renew.isPending}
      onPress={confirmAndRenew}
    />
  );
}
