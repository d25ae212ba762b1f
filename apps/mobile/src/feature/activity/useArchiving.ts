import { useTranslation } from "react-i18next";

import { showFailure } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useArchiveActivity } from "./activityQueries";

/** Archives an activity, after asking. */
export function useArchiving(activityId: string, onArchived?: () => void) {
  const { t } = useTranslation("activity");
  const { dialogs } = useDevice();
  const archiving = useArchiveActivity(activityId);

  async function archive(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("archive.question"),
      message: t("archive.consequences"),
      confirmLabel: t("archive.confirm"),
      destructive: true,
    });
    if (!isConfirmed) return;
    archiving.mutate(undefined, {
      onSuccess: onArchived,
      onError: showFailure,
    });
  }

  return { archive, isArchiving: archiving.isPending };
}
