import { activities } from "@lednacek/drizzle/schema/activities";
import { and, eq, not } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import type { ActivityRow } from "../activity/accessRepository";

export function makeInvitationRepository(database: Database) {
  return {
    /** Only an activity that can still be joined. */
    async findActivity(code: string): Promise<ActivityRow | undefined> {
      const [activity] = await database
        .select()
        .from(activities)
        .where(
          and(
            eq(activities.invitationCode, code),
            not(activities.archived),
            not(activities.hidden),
          ),
        );
      return activity;
    },

    async replaceCode(activityId: string, code: string): Promise<void> {
      await database
        .update(activities)
        .set({ invitationCode: code })
        .where(eq(activities.id, activityId));
    },
  };
}
