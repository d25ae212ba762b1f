import { memberships } from "@lednacek/drizzle/schema/memberships";
import { notices } from "@lednacek/drizzle/schema/notices";
import { users } from "@lednacek/drizzle/schema/users";
import { and, desc, eq, lt, type SQL } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { isActiveUser } from "../account/userRepository";
import type { MembershipKey } from "../membership/membershipRepository";
import { isShownNotice, isUnreadNotice } from "./readMarkerRepository";

type NoticeRow = typeof notices.$inferSelect;
type Wording = Pick<NoticeRow, "id" | "title" | "body">;

/** A notice as one member sees it. */
export type ShownNotice = {
  notice: NoticeRow;
  author: { id: string; displayName: string } | null;
  unread: boolean;
};

export function makeNoticeRepository(database: Database) {
  function selectShown(
    { activityId, userId }: MembershipKey,
    now: Date,
    condition: SQL | undefined,
  ) {
    return database
      .select({
        notice: notices,
        author: { id: users.id, displayName: users.displayName },
        unread: isUnreadNotice,
      })
      .from(notices)
      .innerJoin(
        memberships,
        and(
          eq(memberships.activityId, activityId),
          eq(memberships.userId, userId),
        ),
      )
      .leftJoin(users, and(eq(users.id, notices.authorId), isActiveUser(now)))
      .where(and(eq(notices.activityId, activityId), isShownNotice, condition));
  }

  return {
    /** Newest first. */
    listShown(
      reader: MembershipKey,
      page: { before?: number; limit: number },
      now: Date,
    ): Promise<ShownNotice[]> {
      const isOlder = page.before ? lt(notices.serial, page.before) : undefined;
      return selectShown(reader, now, isOlder)
        .orderBy(desc(notices.serial))
        .limit(page.limit);
    },

    async findShown(
      reader: MembershipKey,
      id: string,
      now: Date,
    ): Promise<ShownNotice | undefined> {
      const [shown] = await selectShown(reader, now, eq(notices.id, id));
      return shown;
    },

    /** False when the id is taken. */
    async insertUnlessTaken(
      { activityId, userId }: MembershipKey,
      wording: Wording,
      now: Date,
    ): Promise<boolean> {
      const { rowCount } = await database
        .insert(notices)
        .values({ ...wording, activityId, authorId: userId, sentAt: now })
        .onConflictDoNothing();
      return rowCount === 1;
    },

    async rewordOwn(
      { activityId, userId }: MembershipKey,
      { id, title, body }: Wording,
    ): Promise<void> {
      await database
        .update(notices)
        .set({ title, body })
        .where(
          and(
            eq(notices.id, id),
            eq(notices.activityId, activityId),
            eq(notices.authorId, userId),
          ),
        );
    },

    async remove(activityId: string, id: string): Promise<void> {
      await database
        .delete(notices)
        .where(and(eq(notices.activityId, activityId), eq(notices.id, id)));
    },
  };
}
