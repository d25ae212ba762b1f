import type { Notice } from "@lednacek/types/notice";
import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { useMenu } from "../../components/MenuContext";
import { showFailure, showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useUser } from "../auth/authQueries";
import { useDeleteNotice } from "./noticeQueries";

/** Gives what opens a notice's menu, or undefined where the user has nothing to do there. */
export function useNoticeMenu(activityId: string, isAdministrator: boolean) {
  const { t } = useTranslation(["notice", "report", "common"]);
  const navigation = useNavigation();
  const { dialogs } = useDevice();
  const showMenu = useMenu();
  const deleteNotice = useDeleteNotice(activityId);
  const ownId = useUser()?.id;

  async function confirmAndDelete(notice: Notice): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("delete.title"),
      message: t("delete.message"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteNotice.mutate(notice.id, {
      onSuccess: () => showToast(t("delete.done")),
      onError: showFailure,
    });
  }

  return (notice: Notice): (() => void) | undefined => {
    const actions = [
      notice.authorId !== ownId && {
        label: t("report:title.notice"),
        icon: Flag,
        onPress: () =>
          navigation.navigate("Report", {
            activityId,
            subject: "notice",
            subjectId: notice.id,
            subjectName: notice.title,
          }),
      },
      isAdministrator && {
        label: t("delete.label"),
        icon: Trash,
        danger: true,
        saves: true,
        onPress: () => confirmAndDelete(notice),
      },
    ];
    if (!actions.some(Boolean)) return undefined;
    return () => showMenu({ title: notice.title, actions });
  };
}
