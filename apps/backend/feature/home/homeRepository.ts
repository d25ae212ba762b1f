import type { CalendarDate } from "@lednacek/domain/calendarDate";
import { activities, seasons } from "@lednacek/drizzle/schema/activities";
import { memberships } from "@lednacek/drizzle/schema/memberships";
import { users } from "@lednacek/drizzle/schema/users";
import type { Season } from "@lednacek/types/session";
import { and, count, eq, inArray, not, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { inCzechOrder, once } from "../../infra/database/queryTools";
import { isActiveUser } from "../account/userRepository";
import { periodsOfMembership } from "../attendance/periodRepository";
import { unreadNoticeCount } from "../notice/readMarkerRepository";

const fromSeasons = sql`from ${seasons} where ${seasons.activityId} = ${activities.id}`;

function prepareList(database: Database) {
  return database
    .select({
      activity: {
        id: activities.id,
        name: activities.name,
        kind: activities.kind,
        placeName: activities.placeName,
        lat: activities.lat,
        lng: activities.lng,
        archived: activities.archived,
        role: memberships.role,
        state: memberships.state,
        unreadNotices: unreadNoticeCount,
        seasonEnd: sql<CalendarDate>`(select max(end_date) ${fromSeasons})`,
      },
      seasons: sql<Season[]>`(
        select json_agg(json_build_object('id', id, 'startDate', start_date, 'endDate', end_date))
        ${fromSeasons})`,
      periods: periodsOfMembership,
    })
    .from(memberships)
    .innerJoin(activities, eq(activities.id, memberships.activityId))
    .where(
      and(
        eq(memberships.userId, sql.placeholder("userId")),
        inArray(memberships.state, ["active", "pending"]),
        not(activities.hidden),
      ),
    )
    .orderBy(inCzechOrder(activities.name))
    .prepare("list_home_activities");
}

export type HomeRow = Awaited<
  ReturnType<ReturnType<typeof prepareList>["execute"]>
>[number];

export function makeHomeRepository(database: Database) {
  const listQuery = once(() => prepareList(database));

  return {
    listActivities: (userId: string): Promise<HomeRow[]> =>
      listQuery().execute({ userId }),

    async countRequests(
      activityIds: string[],
      now: Date,
    ): Promise<Map<string, number>> {
      if (activityIds.length === 0) return new Map();
      const rows = await database
        .select({ activityId: memberships.activityId, requests: count() })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(
          and(
            inArray(memberships.activityId, activityIds),
            eq(memberships.state, "pending"),
            isActiveUser(now),
          ),
        )
        .groupBy(memberships.activityId);
      return new Map(rows.map((row) => [row.activityId, row.requests]));
    },
  };
}
