import type { Activity } from "@lednacek/types/activity";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { useLeaving } from "./useLeaving";

export function WithdrawButton({ activity }: { activity: Activity }) {
  const { t } = useTranslation("activity");
  const { leave, isLeaving } = useLeaving(activity);

  return (
    <Button
      saves
      variant="secondary"
      label={t("join.withdraw")}
      loading={isLeaving}
      onPress={leave}
    />
  );
}
