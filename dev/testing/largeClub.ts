import { randomUUID } from "node:crypto";

import type { Database } from "@lednacek/backend/infra/database/database";
import { onlyRow } from "@lednacek/backend/infra/database/queryTools";
import { hashToken } from "@lednacek/backend/secretToken";
import { shiftDate } from "@lednacek/domain/calendarDate";
import { pragueInstant } from "@lednacek/domain/pragueTime";
import { sessionIdOf, sessionTimesOf } from "@lednacek/domain/schedule";
import { seasons } from "@lednacek/drizzle/schema/activities";
import {
  membershipPeriods,
  memberships,
} from "@lednacek/drizzle/schema/memberships";
import { sessions } from "@lednacek/drizzle/schema/sessions";
import { signIns, users } from "@lednacek/drizzle/schema/users";
import { ACTIVITY_DEFAULTS } from "@lednacek/types/activity";
import { eq, sql } from "drizzle-orm";

type Season = typeof seasons.$inferSelect;

async function addMembers(
  database: Database,
  { activityId, startDate }: Season,
): Promise<string[]> {
  const joinedAt = pragueInstant(startDate, "00:00");
  const people = Array.from({ length: 500 }, (_, index) => ({
    id: randomUUID(),
    email: `${randomUUID()}@example.com`,
    displayName: `Plavec${index + 1}`,
    birthDate: "1988-04-12",
    authProvider: "email" as const,
    status: "active" as const,
    createdAt: joinedAt,
    token: randomUUID(),
  }));
  const members = people.map(({ id }) => ({
    activityId,
    userId: id,
    role: "member" as const,
    state: "active" as const,
    since: joinedAt,
    joinedAt,
  }));

  await database.insert(users).values(people);
  await database.insert(memberships).values(members);
  await database.insert(membershipPeriods).values(members);
  await database.insert(signIns).values(
    people.map(({ id, token }) => ({
      userId: id,
      tokenHash: hashToken(token),
      lastUsedAt: joinedAt,
    })),
  );
  return people.map(({ token }) => token);
}

async function addSessions(
  database: Database,
  { id, activityId, startDate }: Season,
): Promise<string[]> {
  const dates = Array.from({ length: 50 }, (_, day) =>
    shiftDate(startDate, day, "day"),
  );
  const rows = dates
    .flatMap((date) =>
      ["06:00", "12:00", "18:00"].map((startTime) =>
        sessionTimesOf({ date, startTime, durationMin: 60 }, ACTIVITY_DEFAULTS),
      ),
    )
    .map((times) => ({
      ...times,
      id: sessionIdOf(activityId, times.startsAt),
      activityId,
      seasonId: id,
      kind: "coldWater" as const,
      placeName: "Branická pláž",
    }));
  await database.insert(sessions).values(rows);
  return rows.map((session) => session.id);
}

/**
 * Gives an activity 500 more members, "Plavec1" to "Plavec500", and 150 sessions in the first 50
 * days of its season, each attended by about four members in five. Gives the members' tokens.
 */
export async function growClub(
  database: Database,
  activityId: string,
): Promise<string[]> {
  const season = onlyRow(
    await database
      .select()
      .from(seasons)
      .where(eq(seasons.activityId, activityId)),
  );
  const tokens = await addMembers(database, season);
  const sessionIds = await addSessions(database, season);

  await database.execute(sql`
    insert into attendances (session_id, activity_id, user_id, confirmed_at, distance_ok, source)
    select sessions.id, activity_id, user_id, starts_at, true, 'checkIn'
    from sessions join membership_periods using (activity_id)
    where sessions.id in ${sessionIds} and joined_at <= starts_at
      and hashtext(sessions.id || user_id) % 5 <> 0`);
  return tokens;
}
