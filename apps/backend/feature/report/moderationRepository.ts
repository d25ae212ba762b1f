import type { UserStatus } from "@lednacek/domain/vocabulary";
import { activities } from "@lednacek/drizzle/schema/activities";
import { users } from "@lednacek/drizzle/schema/users";
import { eq } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

/** Each change gives the name of what it changed, or undefined for an unknown id. */
export function makeModerationRepository(database: Database) {
  return {
    async setUserStatus(
      id: string,
      status: UserStatus,
    ): Promise<string | undefined> {
      const [user] = await database
        .update(users)
        .set({ status })
        .where(eq(users.id, id))
        .returning({ name: users.displayName });
      return user?.name;
    },

    async setActivityHidden(
      id: string,
      hidden: boolean,
    ): Promise<string | undefined> {
      const [activity] = await database
        .update(activities)
        .set({ hidden })
        .where(eq(activities.id, id))
        .returning({ name: activities.name });
      return activity?.name;
    },
  };
}
