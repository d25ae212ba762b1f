import Archive from "lucide-react-native/icons/archive";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { showFailure } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useArchiveActivity } from "../activity/activityQueries";

type ArchiveButtonProps = { activityId: string; onArchived: () => void };

export function ArchiveButton({ activityId, onArchived }: ArchiveButtonProps) {
  const { t } = useTranslation("activity");
  const { dialogs } = useDevice();
  const archive = useArchiveActivity(activityId);

  async function confirmAndArchive(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("archive.question"),
      message: t("archive.consequences"),
      confirmLabel: t("archive.confirm"),
      destructive: true,
    });
    if (isConfirmed)
      archive.mutate(undefined, {
        onSuccess: onArchived,
        onError: showFailure,
      });
  }

  return (
    <Button
      saves
      variant="danger"
      icon={Archive}
      label={t("archive.action")}
      loading={archive.isPending}
      onPress={confirmAndArchive}
      className="mt-5"
    />
  );
}
