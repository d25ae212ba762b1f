import type { Member } from "@lednacek/types/membership";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../api/useOnline";
import { showFailure, showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useTransferOwnership } from "../membership/membershipQueries";

export function useHandOver(activityId: string) {
  const { t } = useTranslation("membership");
  const navigation = useNavigation();
  const { dialogs } = useDevice();
  const isOnline = useOnline();
  const transfer = useTransferOwnership(activityId);

  async function handOverTo({
    userId,
    displayName: name,
  }: Member): Promise<void> {
    const isSure = await dialogs.confirm({
      title: t("transfer.title"),
      message: t("transfer.message", { name }),
      confirmLabel: t("transfer.confirm"),
      destructive: true,
    });
    if (!isSure) return;
    transfer.mutate(userId, {
      onSuccess() {
        showToast(t("transfer.done", { name }));
        navigation.goBack();
      },
      onError: showFailure,
    });
  }

  return { handOverTo, canChoose: isOnline && !transfer.isPending };
}
