import type { JoinRequest } from "@lednacek/types/membership";
import { useTranslation } from "react-i18next";

import { showFailure, showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useDecideRequest } from "./membershipQueries";

export function useRequestDecision(
  activityId: string,
  { userId, displayName: name }: JoinRequest,
) {
  const { t } = useTranslation("membership");
  const { dialogs } = useDevice();
  const decideRequest = useDecideRequest(activityId);

  // Not `mutate`: its callbacks are skipped once the request's row has left the list.
  const decide = (decision: "approve" | "reject") =>
    decideRequest
      .mutateAsync({ userId, decision })
      .then(() => showToast(t(`${decision}.done`, { name })), showFailure);

  async function reject(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("reject.title"),
      message: t("reject.message", { name }),
      confirmLabel: t("reject.label"),
      destructive: true,
    });
    if (isConfirmed) await decide("reject");
  }

  return {
    approve: () => decide("approve"),
    reject,
    underWay: decideRequest.isPending
      ? decideRequest.variables.decision
      : undefined,
  };
}
