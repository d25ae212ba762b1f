import { statusOn } from "@lednacek/domain/age";
import { toPragueDate } from "@lednacek/domain/pragueTime";
import type { User } from "@lednacek/types/user";

import type { UserRow } from "./userRepository";

export function toUser(user: UserRow, now: Date): User {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    birthDate: user.birthDate,
    status: statusOn(user, toPragueDate(now)),
    guardianContact: user.guardianContact,
  };
}
