import { activities } from "@lednacek/drizzle/schema/activities";
import { memberships } from "@lednacek/drizzle/schema/memberships";
import { attendances, sessions } from "@lednacek/drizzle/schema/sessions";
import { and, eq, isNull, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once } from "../../infra/database/queryTools";
import type { SessionAddress } from "../session/sessionPath";

const given = {
  activityId: sql.placeholder("activityId"),
  sessionId: sql.placeholder("sessionId"),
  userId: sql.placeholder("userId"),
  now: sql.placeholder("now"),
};

function prepareFindState(database: Database) {
  return database
    .select({
      activity: activities,
      membership: { role: memberships.role, state: memberships.state },
      session: sessions,
      attendanceId: attendances.id,
    })
    .from(activities)
    .leftJoin(
      memberships,
      and(
        eq(memberships.activityId, activities.id),
        eq(memberships.userId, given.userId),
      ),
    )
    .leftJoin(sessions, eq(sessions.id, given.sessionId))
    .leftJoin(
      attendances,
      and(
        eq(attendances.sessionId, given.sessionId),
        eq(attendances.userId, given.userId),
      ),
    )
    .where(eq(activities.id, given.activityId))
    .prepare("find_check_in_state");
}

function prepareInsert(database: Database) {
  // The shared lock lets check-ins run side by side, but not beside an edit of the activity.
  const attendance = database
    .select({
      id: sql`gen_random_uuid()`.as("id"),
      sessionId: sessions.id,
      activityId: activities.id,
      userId: sql`${given.userId}::uuid`.as("user_id"),
      confirmedAt: sql`${given.now}::timestamptz`.as("confirmed_at"),
      distanceOk: sql`true`.as("distance_ok"),
      source: sql`'checkIn'`.as("source"),
      recordedById: sql`null`.as("recorded_by_id"),
    })
    .from(activities)
    .innerJoin(sessions, eq(sessions.activityId, activities.id))
    .where(and(eq(sessions.id, given.sessionId), isNull(sessions.cancelReason)))
    .for("share");

  return database
    .insert(attendances)
    .select(attendance)
    .onConflictDoNothing()
    .returning({ id: attendances.id })
    .prepare("insert_check_in");
}

export function makeCheckInRepository(database: Database) {
  const findStateQuery = once(() => prepareFindState(database));
  const insertQuery = once(() => prepareInsert(database));

  return {
    /** All that decides a check-in, in one round trip. */
    async findState(address: SessionAddress, userId: string) {
      const [state] = await findStateQuery().execute({ ...address, userId });
      return state;
    },

    /** False if the attendance is there already, or the session is cancelled or gone. */
    async insert(
      { sessionId }: SessionAddress,
      userId: string,
      now: Date,
    ): Promise<boolean> {
      const inserted = await insertQuery().execute({ sessionId, userId, now });
      return inserted.length > 0;
    },
  };
}
