import { StackActions, useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { HeaderButtons } from "../../../components/HeaderButtons";
import { IconButton } from "../../../components/IconButton";
import { showFailure, showToast } from "../../../components/toast";
import { useDevice } from "../../../device/DeviceContext";
import { useDeleteEntry } from "../diaryQueries";
import type { EditedEntry } from "./useEntryEditor";

type DeleteEntryButtonProps = { entry: EditedEntry; onDeleted: () => void };

export function DeleteEntryButton({
  entry,
  onDeleted,
}: DeleteEntryButtonProps) {
  const { t } = useTranslation(["diary", "common"]);
  const navigation = useNavigation();
  const { dialogs } = useDevice();
  const deletion = useDeleteEntry(entry.id);

  function returnToDiary(): void {
    onDeleted();
    navigation.dispatch(StackActions.popTo("Home", { screen: "Diary" }));
    showToast(t("editor.deleted"));
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("editor.deleteTitle"),
      message: t(`editor.deleteText.${entry.source}`),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (isConfirmed)
      deletion.mutate(undefined, {
        onSuccess: returnToDiary,
        onError: showFailure,
      });
  }

  return (
    <HeaderButtons>
      <IconButton
        saves
        icon={Trash}
        label={t("editor.delete")}
        disabled={deletion.isPending}
        onPress={confirmAndDelete}
      />
    </HeaderButtons>
  );
}
