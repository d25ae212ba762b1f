import { t } from "@lednacek/i18n";

import type { ActivityRow } from "../activity/accessRepository";
import type { Push } from "../notification/push";

export type Decision = "approved" | "rejected";

/** It names nobody: a push passes through the gateways and shows on a locked screen. */
export function joinRequestPush(activity: ActivityRow): Push {
  return {
    activityId: activity.id,
    kind: "joinRequest",
    title: activity.name,
    body: t("notification:joinRequest"),
    screen: { name: "Members", activityId: activity.id },
  };
}

export function joinDecisionPush(
  activity: ActivityRow,
  applicantId: string,
  decision: Decision,
): Push {
  const canOpenActivity = decision === "approved" || activity.listed;
  return {
    activityId: activity.id,
    kind: "joinDecision",
    onlyUserId: applicantId,
    title: activity.name,
    body: t(`notification:${decision}`),
    screen: canOpenActivity
      ? { name: "Activity", activityId: activity.id }
      : { name: "Home" },
  };
}
