import { activities } from "@lednacek/drizzle/schema/activities";
import { sessions } from "@lednacek/drizzle/schema/sessions";
import { and, eq, gt, isNull, lte, not } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

export type SessionToRemind = {
  id: string;
  activityId: string;
  activityName: string;
  startsAt: Date;
  placeName: string;
};

function takesPlaceAfter(now: Date) {
  return and(gt(sessions.startsAt, now), isNull(sessions.cancelReason));
}

export function makeReminderRepository(database: Database) {
  return {
    listUnreminded(now: Date, until: Date): Promise<SessionToRemind[]> {
      return database
        .select({
          id: sessions.id,
          activityId: activities.id,
          activityName: activities.name,
          startsAt: sessions.startsAt,
          placeName: sessions.placeName,
        })
        .from(sessions)
        .innerJoin(activities, eq(activities.id, sessions.activityId))
        .where(
          and(
            takesPlaceAfter(now),
            lte(sessions.startsAt, until),
            isNull(sessions.remindedAt),
            not(activities.archived),
          ),
        );
    },

    /** True for exactly one caller, however many try at once. */
    async claim(sessionId: string, now: Date): Promise<boolean> {
      const { rowCount } = await database
        .update(sessions)
        .set({ remindedAt: now })
        .where(and(eq(sessions.id, sessionId), isNull(sessions.remindedAt)));
      return rowCount === 1;
    },

    async isStillAhead(sessionId: string, now: Date): Promise<boolean> {
      const count = await database.$count(
        sessions,
        and(eq(sessions.id, sessionId), takesPlaceAfter(now)),
      );
      return count === 1;
    },
  };
}
