import type { Role } from "@lednacek/domain/vocabulary";
import {
  membershipPeriods,
  memberships,
} from "@lednacek/drizzle/schema/memberships";
import { and, eq, inArray, isNull } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { onlyRow } from "../../infra/database/queryTools";
import { latestNoticeSerial } from "../notice/readMarkerRepository";

export type MembershipRow = typeof memberships.$inferSelect;
export type MembershipKey = { activityId: string; userId: string };
type Activation = MembershipKey & { role: Role; now: Date; since?: Date };

const isCurrent = inArray(memberships.state, ["active", "pending"]);

function hasKey({ activityId, userId }: MembershipKey) {
  return and(
    eq(memberships.activityId, activityId),
    eq(memberships.userId, userId),
  );
}

/** Whoever changes a membership holds the activity's lock. */
export function makeMembershipRepository(database: Database) {
  const target = [memberships.activityId, memberships.userId];

  return {
    async find(key: MembershipKey): Promise<MembershipRow | undefined> {
      const [membership] = await database
        .select()
        .from(memberships)
        .where(hasKey(key));
      return membership;
    },

    countInActivity: (activityId: string): Promise<number> =>
      database.$count(
        memberships,
        and(eq(memberships.activityId, activityId), isCurrent),
      ),

    countOfUser: (userId: string): Promise<number> =>
      database.$count(
        memberships,
        and(eq(memberships.userId, userId), isCurrent),
      ),

    /** Also opens a membership period. Notices from before it do not count as unread. */
    async activate({
      role,
      now,
      since = now,
      ...key
    }: Activation): Promise<MembershipRow> {
      const active = {
        role,
        state: "active" as const,
        since,
        needsApproval: false,
        lastReadNoticeSerial: latestNoticeSerial(key.activityId),
      };
      await database
        .insert(membershipPeriods)
        .values({ ...key, joinedAt: now });
      return database
        .insert(memberships)
        .values({ ...key, ...active })
        .onConflictDoUpdate({ target, set: active })
        .returning()
        .then(onlyRow);
    },

    async request(key: MembershipKey, now: Date): Promise<MembershipRow> {
      const pending = {
        role: "member",
        state: "pending",
        since: now,
      } as const;
      return database
        .insert(memberships)
        .values({ ...key, ...pending })
        .onConflictDoUpdate({ target, set: pending })
        .returning()
        .then(onlyRow);
    },

    /** Ends a membership or a request. Any role ends with it. */
    async end(
      key: MembershipKey,
      state: "left" | "removed" | "rejected",
      now: Date,
    ): Promise<MembershipRow> {
      await database
        .update(membershipPeriods)
        .set({ leftAt: now })
        .where(
          and(
            eq(membershipPeriods.activityId, key.activityId),
            eq(membershipPeriods.userId, key.userId),
            isNull(membershipPeriods.leftAt),
          ),
        );
      const turnedAway = state !== "left" && { needsApproval: true };
      return database
        .update(memberships)
        .set({ state, role: "member", since: now, ...turnedAway })
        .where(hasKey(key))
        .returning()
        .then(onlyRow);
    },

    async setRole(key: MembershipKey, role: Role): Promise<MembershipRow> {
      return database
        .update(memberships)
        .set({ role })
        .where(hasKey(key))
        .returning()
        .then(onlyRow);
    },
  };
}
