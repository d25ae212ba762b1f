import type { SessionDetail } from "@lednacek/types/session";
import { useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { HeaderButtons } from "../../components/HeaderButtons";
import { IconButton } from "../../components/IconButton";
import { useMenu } from "../../components/MenuContext";
import { showFailure, showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { CancelSheet } from "./CancelSheet";
import { hasCome } from "./hasCome";
import { useRemoveSession, useRestoreSession } from "./sessionQueries";

type SessionMenuProps = { session: SessionDetail; now: string };

export function SessionMenu({ session, now }: SessionMenuProps) {
  const { t } = useTranslation(["session", "common"]);
  const navigation = useNavigation();
  const { dialogs } = useDevice();
  const showMenu = useMenu();
  const restore = useRestoreSession(session.id);
  const remove = useRemoveSession(session.id);
  const [isCancelling, setIsCancelling] = useState(false);

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("detail.removeTitle"),
      message: t("detail.removeText"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (!isConfirmed) return;
    remove.mutate(undefined, {
      onSuccess() {
        showToast(t("detail.removed"));
        navigation.goBack();
      },
      onError: showFailure,
    });
  }

  const actions = [
    session.cancelReason === null
      ? {
          label: t("detail.cancel"),
          description: t("detail.cancelHint"),
          icon: CalendarX,
          saves: true,
          onPress: () => setIsCancelling(true),
        }
      : {
          label: t("detail.restore"),
          description: t("detail.restoreHint"),
          icon: Undo,
          saves: true,
          onPress: () => restore.mutate(undefined, { onError: showFailure }),
        },
    session.oneOff &&
      !hasCome(session.opensAt, now) && {
        label: t("detail.remove"),
        description: t("detail.removeHint"),
        icon: Trash,
        danger: true,
        saves: true,
        onPress: confirmAndRemove,
      },
  ];

  return (
    <>
      <HeaderButtons>
        <IconButton
          icon={Ellipsis}
          label={t("detail.actions")}
          onPress={() => showMenu({ title: t("detail.actions"), actions })}
        />
      </HeaderButtons>
      {isCancelling && (
        <CancelSheet
          sessionId={session.id}
          hasStarted={hasCome(session.startsAt, now)}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
