import { activities } from "@lednacek/drizzle/schema/activities";
import { memberships } from "@lednacek/drizzle/schema/memberships";
import { attendances, sessions } from "@lednacek/drizzle/schema/sessions";
import { and, eq, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once } from "../../infra/database/queryTools";
import { wholeRow } from "../../infra/database/wholeRow";
import { insertDrafts } from "../diary/importRepository";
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

/** One statement, so the attendance and its diary draft are stored together or not at all. */
function prepareInsert(database: Database) {
  const now = sql`${given.now}::timestamptz`;
  const attendance = wholeRow(attendances, {
    id: sql`gen_random_uuid()`,
    sessionId: sessions.id,
    activityId: activities.id,
    userId: given.userId,
    confirmedAt: now,
    distanceOk: sql`true`,
    source: sql`'checkIn'`,
  });
  // The shared lock lets check-ins run side by side, but not beside a change to the activity.
  const unlessCancelled = sql`
    select ${attendance} from ${activities} join ${sessions} on ${sessions.activityId} = ${activities.id}
    where ${sessions.id} = ${given.sessionId} and ${sessions.cancelReason} is null
    for share`;

  const confirmed = database
    .$with("confirmed")
    .as(
      database
        .insert(attendances)
        .select(unlessCancelled)
        .onConflictDoNothing()
        .returning(),
    );
  const drafted = database
    .$with("drafted")
    .as(insertDrafts(database, confirmed, now));
  return database
    .with(confirmed, drafted)
    .select({ id: confirmed.id })
    .from(confirmed)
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
