import { needsGuardian } from "@lednacek/domain/age";
import { toPragueDate } from "@lednacek/domain/pragueTime";

import type { Dependencies } from "../../dependencies";
import { makeUserRepository } from "../account/userRepository";
import { makeModerationRepository } from "./moderationRepository";

/** The operator's actions. None deletes anything, so each can be undone. */
export function makeModerationUsecase({
  database,
  clock,
}: Pick<Dependencies, "database" | "clock">) {
  const moderation = makeModerationRepository(database);

  return {
    blockUser: (id: string) => moderation.setUserStatus(id, "blocked"),

    async unblockUser(id: string): Promise<string | undefined> {
      const user = await makeUserRepository(database).findById(id);
      if (user?.status !== "blocked") return user?.displayName;
      const awaitsGuardian =
        needsGuardian(user.birthDate, toPragueDate(clock())) &&
        !user.guardianApprovedAt;
      return moderation.setUserStatus(
        id,
        awaitsGuardian ? "pendingGuardian" : "active",
      );
    },

    hideActivity: (id: string) => moderation.setActivityHidden(id, true),
    showActivity: (id: string) => moderation.setActivityHidden(id, false),
  };
}
