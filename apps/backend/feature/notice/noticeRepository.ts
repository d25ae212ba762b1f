import { memberships } from "@lednacek/drizzle/schema/memberships";
import { notices } from "@lednacek/drizzle/schema/notices";
import { users } from "@lednacek/drizzle/schema/users";
import { and, desc, eq, lt, type SQL, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once } from "../../infra/database/queryTools";
import { independentIfBornBy, isActiveUser } from "../account/userRepository";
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
  function selectShown(condition: SQL) {
    const activityId = sql.placeholder("activityId");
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
          eq(memberships.userId, sql.placeholder("userId")),
        ),
      )
      .leftJoin(
        users,
        and(
          eq(users.id, notices.authorId),
          isActiveUser(sql.placeholder("bornBy")),
        ),
      )
      .where(and(eq(notices.activityId, activityId), isShownNotice, condition));
  }

  const pageQuery = once(() =>
    selectShown(lt(notices.serial, sql.placeholder("before")))
      .orderBy(desc(notices.serial))
      .limit(sql.placeholder("limit"))
      .prepare("list_notices"),
  );

  return {
    /** Newest first. */
    listShown(
      reader: MembershipKey,
      page: { before: number; limit: number },
      now: Date,
    ): Promise<ShownNotice[]> {
      const bornBy = independentIfBornBy(now);
      return pageQuery().execute({ ...reader, ...page, bornBy });
    },

    async findShown(
      reader: MembershipKey,
      id: string,
      now: Date,
    ): Promise<ShownNotice | undefined> {
      const [shown] = await selectShown(eq(notices.id, id)).execute({
        ...reader,
        bornBy: independentIfBornBy(now),
      });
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
