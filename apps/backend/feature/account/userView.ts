import { needsGuardian, statusOn } from "@lednacek/domain/age";
import { toPragueDate } from "@lednacek/domain/pragueTime";
import type { GuardianState, User } from "@lednacek/types/user";

import type { UserRow } from "./userRepository";

function guardianStateOf(child: UserRow): GuardianState {
  if (child.guardianApprovedAt) return "approved";
  return child.guardianRefusal ?? "waiting";
}

export function toUser(user: UserRow, now: Date): User {
  const today = toPragueDate(now);
  const isChild = needsGuardian(user.birthDate, today);
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    birthDate: user.birthDate,
    status: statusOn(user, today),
    guardianContact: isChild ? user.guardianContact : null,
    guardianState: isChild ? guardianStateOf(user) : null,
    guardianFixed: user.guardianFixed,
    notifyNotices: user.notifyNotices,
    notifyReminders: user.notifyReminders,
    notifySessionChanges: user.notifySessionChanges,
    notifyJoinDecisions: user.notifyJoinDecisions,
    notifyJoinRequests: user.notifyJoinRequests,
  };
}
