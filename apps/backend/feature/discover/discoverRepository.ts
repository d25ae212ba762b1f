import { toSearchText } from "@lednacek/domain/searchText";
import { activities } from "@lednacek/drizzle/schema/activities";
import { memberships } from "@lednacek/drizzle/schema/memberships";
import type { DiscoverPage, DiscoverQuery } from "@lednacek/types/discover";
import { and, between, eq, like, not, type SQL, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { inCzechOrder, toPage } from "../../infra/database/queryTools";
import { isActiveUserId } from "../account/userRepository";

const isDiscoverable = and(
  eq(activities.listed, true),
  not(activities.archived),
  not(activities.hidden),
);

function hasEveryWord(typed: string): SQL | undefined {
  const words = toSearchText(typed).split(" ").filter(Boolean);
  const literal = (word: string) => word.replace(/[\\%_]/g, "\\$&");
  return and(
    ...words.map((word) => like(activities.searchText, `%${literal(word)}%`)),
  );
}

function comesAfter(activityId: string): SQL {
  return sql`(${inCzechOrder(activities.name)}, ${activities.id}) > (
    (select name from ${activities} where id = ${activityId} and listed), ${activityId})`;
}

export function makeDiscoverRepository(database: Database) {
  function memberCount(now: Date): SQL<number> {
    const members = database
      .select({ count: sql`count(*)::int` })
      .from(memberships)
      .where(
        and(
          eq(memberships.activityId, activities.id),
          eq(memberships.state, "active"),
          isActiveUserId(memberships.userId, now),
        ),
      );
    return sql`${members}`;
  }

  return {
    async search(query: DiscoverQuery, now: Date): Promise<DiscoverPage> {
      const { q, kind, north, south, east, west, cursor, limit } = query;
      const found = await database
        .select({
          id: activities.id,
          name: activities.name,
          kind: activities.kind,
          kindLabel: activities.kindLabel,
          visibility: activities.visibility,
          placeName: activities.placeName,
          lat: activities.lat,
          lng: activities.lng,
          memberCount: memberCount(now),
        })
        .from(activities)
        .where(
          and(
            isDiscoverable,
            hasEveryWord(q),
            between(activities.lat, south, north),
            between(activities.lng, west, east),
            kind ? eq(activities.kind, kind) : undefined,
            cursor ? comesAfter(cursor) : undefined,
          ),
        )
        .orderBy(inCzechOrder(activities.name), activities.id)
        .limit(limit + 1);

      const { rows, nextCursor } = toPage(found, limit, ({ id }) => id);
      return { activities: rows, nextCursor };
    },
  };
}
