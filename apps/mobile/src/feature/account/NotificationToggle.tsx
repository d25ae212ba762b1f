import type { NOTIFICATION_TOGGLES } from "@lednacek/types/user";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../api/useOnline";
import { SwitchRow } from "../../components/SwitchRow";
import { showFailure } from "../../components/toast";
import { useChangeProfile } from "./accountQueries";

type NotificationToggleProps = {
  name: (typeof NOTIFICATION_TOGGLES)[number];
  saved: boolean;
};

/** Moves at once, and goes back if the save fails. */
export function NotificationToggle({ name, saved }: NotificationToggleProps) {
  const { t } = useTranslation("account");
  const isOnline = useOnline();
  const change = useChangeProfile();
  const beingSaved = change.isPending ? change.variables[name] : undefined;

  return (
    <SwitchRow
      title={t(`toggles.${name}.title`)}
      subtitle={t(`toggles.${name}.subtitle`)}
      value={beingSaved ?? saved}
      disabled={!isOnline}
      onChange={(value) =>
        change.mutate({ [name]: value }, { onError: showFailure })
      }
    />
  );
}
