import type { Activity } from "@lednacek/types/activity";
import type { Membership } from "@lednacek/types/membership";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { showFailure, showToast } from "../../components/toast";
import { useJoin } from "../membership/membershipQueries";
import { useAskPushPermission } from "../notification/pushQueries";

type JoinButtonProps = { activity: Activity; invitation: string | undefined };

export function JoinButton({ activity, invitation }: JoinButtonProps) {
  const { t } = useTranslation("activity");
  const join = useJoin(activity.id, invitation);
  const askPushPermission = useAskPushPermission();

  function onSuccess({ state }: Membership): void {
    showToast(t(state === "active" ? "join.welcome" : "join.requested"));
    askPushPermission();
  }

  return (
    <Button
      saves
      label={t(activity.joinNeedsApproval ? "join.request" : "join.atOnce")}
      loading={join.isPending}
      onPress={() =>
        join.mutate(undefined, { onSuccess, onError: showFailure })
      }
    />
  );
}
