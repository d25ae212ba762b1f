import { memberships } from "@lednacek/drizzle/schema/memberships";
import { notices } from "@lednacek/drizzle/schema/notices";
import { users } from "@lednacek/drizzle/schema/users";
import { and, eq, type SQL, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

/** Blocking a user takes their notices down. */
export const isShownNotice = sql`not exists (
  select from ${users} where ${and(eq(users.id, notices.authorId), eq(users.status, "blocked"))})`;

/** For a query that has both `notices` and `memberships`. Nobody's own notice is unread. */
export const isUnreadNotice = sql<boolean>`(${notices.serial} > ${memberships.lastReadNoticeSerial}
  and ${notices.authorId} is distinct from ${memberships.userId})`;

const isUnreadByMember = and(
  eq(notices.activityId, memberships.activityId),
  eq(memberships.state, "active"),
  isShownNotice,
  isUnreadNotice,
);

/** A column for a query over `memberships`. */
export const unreadNoticeCount = sql<number>`(
  select count(*)::int from ${notices} where ${isUnreadByMember})`;

export function latestNoticeSerial(activityId: string): SQL<number> {
  return sql`(select coalesce(max(${notices.serial}), 0)
    from ${notices} where ${eq(notices.activityId, activityId)})`;
}

export function makeReadMarkerRepository(database: Database) {
  return {
    /** The marker never moves back, and a notice of another activity does not move it. */
    async moveTo(
      noticeId: string,
      activityId: string,
      userId: string,
    ): Promise<void> {
      await database
        .update(memberships)
        .set({
          lastReadNoticeSerial: sql`greatest(${memberships.lastReadNoticeSerial}, ${notices.serial})`,
        })
        .from(notices)
        .where(
          and(
            eq(notices.id, noticeId),
            eq(notices.activityId, activityId),
            eq(memberships.activityId, activityId),
            eq(memberships.userId, userId),
          ),
        );
    },
  };
}
