import type { Activity } from "@lednacek/types/activity";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Note } from "../../components/Note";
import { useLeaving } from "./useLeaving";

export function PendingRequest({ activity }: { activity: Activity }) {
  const { t } = useTranslation("activity");
  const { leave, isLeaving } = useLeaving(activity);

  return (
    <>
      <Note
        tone="brand"
        icon={Hourglass}
        title={t("join.pending")}
        text={t("join.pendingHint")}
      />
      <Button
        saves
        variant="secondary"
        label={t("join.withdraw")}
        loading={isLeaving}
        onPress={leave}
      />
    </>
  );
}
