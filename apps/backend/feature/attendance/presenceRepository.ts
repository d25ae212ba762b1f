import type { AttendanceSource } from "@lednacek/domain/vocabulary";
import {
  membershipPeriods,
  memberships,
} from "@lednacek/drizzle/schema/memberships";
import { attendances } from "@lednacek/drizzle/schema/sessions";
import { users } from "@lednacek/drizzle/schema/users";
import { and, eq, isNotNull, or } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { inCzechOrder } from "../../infra/database/queryTools";
import { isActiveUser } from "../account/userRepository";
import type { SessionAddress } from "../session/sessionPath";

export type PresenceRow = {
  userId: string;
  displayName: string;
  attendance: { source: AttendanceSource; confirmedAt: Date } | null;
  recordedBy: string | null;
};

type Correction = SessionAddress & {
  userId: string;
  recordedById: string;
  confirmedAt: Date;
};

export function makePresenceRepository(database: Database) {
  return {
    /** Today's members, and former ones who came to this session. */
    list(
      { activityId, sessionId }: SessionAddress,
      now: Date,
    ): Promise<PresenceRow[]> {
      const recorders = database
        .select({ id: users.id, displayName: users.displayName })
        .from(users)
        .where(isActiveUser(now))
        .as("recorders");
      return database
        .select({
          userId: users.id,
          displayName: users.displayName,
          attendance: {
            source: attendances.source,
            confirmedAt: attendances.confirmedAt,
          },
          recordedBy: recorders.displayName,
        })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .leftJoin(
          attendances,
          and(
            eq(attendances.sessionId, sessionId),
            eq(attendances.userId, users.id),
          ),
        )
        .leftJoin(recorders, eq(recorders.id, attendances.recordedById))
        .where(
          and(
            eq(memberships.activityId, activityId),
            or(eq(memberships.state, "active"), isNotNull(attendances.id)),
            isActiveUser(now),
          ),
        )
        .orderBy(inCzechOrder(users.displayName), users.id);
    },

    async wasEverMember(
      activityId: string,
      userId: string,
      now: Date,
    ): Promise<boolean> {
      const periods = await database
        .select({ id: membershipPeriods.id })
        .from(membershipPeriods)
        .innerJoin(users, eq(users.id, membershipPeriods.userId))
        .where(
          and(
            eq(membershipPeriods.activityId, activityId),
            eq(users.id, userId),
            isActiveUser(now),
          ),
        )
        .limit(1);
      return periods.length > 0;
    },

    /** A member's own check-in stays what it is. */
    async record(correction: Correction): Promise<void> {
      await database
        .insert(attendances)
        .values({ ...correction, source: "administrator", distanceOk: false })
        .onConflictDoNothing();
    },

    async remove(sessionId: string, userId: string): Promise<void> {
      await database
        .delete(attendances)
        .where(
          and(
            eq(attendances.sessionId, sessionId),
            eq(attendances.userId, userId),
          ),
        );
    },
  };
}
