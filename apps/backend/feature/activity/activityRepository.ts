import { toSearchText } from "@lednacek/domain/searchText";
import { activities } from "@lednacek/drizzle/schema/activities";
import { memberships } from "@lednacek/drizzle/schema/memberships";
import { formatKind } from "@lednacek/i18n/formatActivity";
import type { ActivityFields } from "@lednacek/types/activity";
import { and, count, eq, not } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { onlyRow } from "../../infra/database/queryTools";
import type { ActivityRow } from "./accessRepository";

type Settings = ActivityFields & { listed: boolean };

function toColumns(settings: Settings) {
  const { seasonId, seasonStart, seasonEnd, rules, ...columns } = settings;
  const kindLabel = columns.kind === "other" ? columns.kindLabel : null;
  const kindName = formatKind({ kind: columns.kind, kindLabel });
  const searchable = [columns.name, kindName, columns.placeName].join(" ");
  return { ...columns, kindLabel, searchText: toSearchText(searchable) };
}

export function makeActivityRepository(database: Database) {
  return {
    /** Undefined when the id is taken. */
    async insert(
      settings: Settings & { id: string },
      invitationCode: string,
      createdAt: Date,
    ): Promise<ActivityRow | undefined> {
      const [activity] = await database
        .insert(activities)
        .values({ ...toColumns(settings), invitationCode, createdAt })
        .onConflictDoNothing({ target: activities.id })
        .returning();
      return activity;
    },

    update(activityId: string, settings: Settings): Promise<ActivityRow> {
      return database
        .update(activities)
        .set(toColumns(settings))
        .where(eq(activities.id, activityId))
        .returning()
        .then(onlyRow);
    },

    async setArchived(activityId: string, archived: boolean): Promise<void> {
      await database
        .update(activities)
        .set({ archived })
        .where(eq(activities.id, activityId));
    },

    /** Counts what the user owns outside the archive. */
    async countOwned(userId: string): Promise<number> {
      const { owned } = await database
        .select({ owned: count() })
        .from(memberships)
        .innerJoin(activities, eq(activities.id, memberships.activityId))
        .where(
          and(
            eq(memberships.userId, userId),
            eq(memberships.role, "owner"),
            not(activities.archived),
          ),
        )
        .then(onlyRow);
      return owned;
    },
  };
}
