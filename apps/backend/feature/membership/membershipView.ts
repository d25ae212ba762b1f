import { toPragueTime } from "@lednacek/domain/pragueTime";
import type { Membership } from "@lednacek/types/membership";

import type { MembershipRow } from "./membershipRepository";

export function toMembership(membership: MembershipRow): Membership {
  const { activityId, userId, role, state, since } = membership;
  const joinedAt = state === "active" ? toPragueTime(since) : null;
  return { activityId, userId, role, state, joinedAt };
}
