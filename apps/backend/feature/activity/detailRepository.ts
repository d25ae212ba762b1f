import type { MembershipState } from "@lednacek/domain/vocabulary";
import { memberships } from "@lednacek/drizzle/schema/memberships";
import { attendances, sessions } from "@lednacek/drizzle/schema/sessions";
import { and, eq, gte, type SQL, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once, onlyRow } from "../../infra/database/queryTools";
import { independentIfBornBy, isActiveUserId } from "../account/userRepository";
import { isOwnAttendance } from "../session/sessionRepository";

const NEXT_SESSIONS = 5;

const isOfActivity = eq(memberships.activityId, sql.placeholder("activityId"));

const ownerId: SQL<string | null> = sql`(
  select user_id from ${memberships} where ${isOfActivity} and role = 'owner')`;

const wasTurnedAway: SQL<boolean> = sql`exists (
  select from ${memberships}
  where ${isOfActivity} and user_id = ${sql.placeholder("userId")} and needs_approval)`;

function countIn(state: MembershipState): SQL<number> {
  return sql`count(*) filter (where ${memberships.state} = ${state})::int`;
}

export function makeDetailRepository(database: Database) {
  const nextSessionsQuery = once(() =>
    database
      .select({ session: sessions, source: attendances.source })
      .from(sessions)
      .leftJoin(attendances, isOwnAttendance)
      .where(
        and(
          eq(sessions.activityId, sql.placeholder("activityId")),
          gte(sessions.closesAt, sql.placeholder("now")),
        ),
      )
      .orderBy(sessions.startsAt)
      .limit(NEXT_SESSIONS)
      .prepare("list_next_sessions_of_activity"),
  );

  const peopleQuery = once(() =>
    database
      .select({
        memberCount: countIn("active"),
        requestCount: countIn("pending"),
        ownerId,
        wasTurnedAway,
      })
      .from(memberships)
      .where(
        and(
          isOfActivity,
          isActiveUserId(memberships.userId, sql.placeholder("bornBy")),
        ),
      )
      .prepare("count_people_of_activity"),
  );

  return {
    nextSessions(activityId: string, userId: string, now: Date) {
      return nextSessionsQuery().execute({ activityId, userId, now });
    },

    people(activityId: string, userId: string, now: Date) {
      const bornBy = independentIfBornBy(now);
      return peopleQuery()
        .execute({ activityId, userId, bornBy })
        .then(onlyRow);
    },
  };
}
