import { sessionToOffer } from "@lednacek/domain/checkIn";
import type { Activity } from "@lednacek/types/activity";
import type { ReactNode } from "react";

import { usePragueNow } from "../../api/usePragueNow";
import { CheckInButton } from "../checkIn/CheckInButton";
import { JoinButton } from "./JoinButton";
import { RestoreButton } from "./RestoreButton";
import { standingIn } from "./standing";
import { WithdrawButton } from "./WithdrawButton";

/** What belongs at the foot of the detail. Null when there is nothing to do now. */
export function useMainAction(
  activity: Activity,
  invitation: string | undefined,
): ReactNode {
  const now = new Date(usePragueNow());
  const { isApplicant, isMember, isOwner } = standingIn(activity);

  if (isApplicant) return <WithdrawButton activity={activity} />;
  if (activity.archived)
    return isOwner ? <RestoreButton activityId={activity.id} /> : null;
  if (!isMember)
    return <JoinButton activity={activity} invitation={invitation} />;

  const session = sessionToOffer(activity.nextSessions, now);
  if (!session || session.attended) return null;
  return <CheckInButton sessionId={session.id} />;
}
