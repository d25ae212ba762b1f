import { sessions } from "@lednacek/drizzle/schema/sessions";
import { and, eq, gt, isNull } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import type { SessionRow } from "../session/sessionRepository";

export function makeCalendarRepository(database: Database) {
  return {
    listSince: (activityId: string, since: Date): Promise<SessionRow[]> =>
      database
        .select()
        .from(sessions)
        .where(
          and(
            eq(sessions.activityId, activityId),
            gt(sessions.closesAt, since),
          ),
        )
        .orderBy(sessions.startsAt),

    listUpcoming: (
      activityId: string,
      now: Date,
      limit: number,
    ): Promise<SessionRow[]> =>
      database
        .select()
        .from(sessions)
        .where(
          and(
            eq(sessions.activityId, activityId),
            gt(sessions.startsAt, now),
            isNull(sessions.cancelReason),
          ),
        )
        .orderBy(sessions.startsAt)
        .limit(limit),
  };
}
