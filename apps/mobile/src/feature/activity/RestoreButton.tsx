import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { showFailure } from "../../components/toast";
import { useRestoreActivity } from "./activityQueries";

export function RestoreButton({ activityId }: { activityId: string }) {
  const { t } = useTranslation("activity");
  const restore = useRestoreActivity(activityId);

  return (
    <Button
      saves
      icon={ArchiveRestore}
      label={t("archive.restore")}
      loading={restore.isPending}
      onPress={() => restore.mutate(undefined, { onError: showFailure })}
    />
  );
}
