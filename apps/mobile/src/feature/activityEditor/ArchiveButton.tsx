import Archive from "lucide-react-native/icons/archive";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { useArchiving } from "../activity/useArchiving";

type ArchiveButtonProps = { activityId: string; onArchived: () => void };

export function ArchiveButton({ activityId, onArchived }: ArchiveButtonProps) {
  const { t } = useTranslation("activity");
  const { archive, isArchiving } = useArchiving(activityId, onArchived);

  return (
    <Button
      saves
      variant="danger"
      icon={Archive}
      label={t("archive.action")}
      loading={isArchiving}
      onPress={archive}
      className="mt-5"
    />
  );
}
