import { MEMBERSHIP_STATES, ROLES } from "@lednacek/domain/vocabulary";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { belongsToActivity } from "./activities";
import { instant } from "./columns";
import { belongsToUser } from "./users";

export const memberships = pgTable(
  "memberships",
  {
    activityId: belongsToActivity(),
    userId: belongsToUser(),
    role: text({ enum: ROLES }).notNull(),
    state: text({ enum: MEMBERSHIP_STATES }).notNull(),
    /** When this state began. A member who returns within a season keeps their earlier joining. */
    since: instant().notNull(),
    /** Set by a removal or rejection. Only an approval clears it: withdrawing a request does not. */
    needsApproval: boolean().notNull().default(false),
    /** Notices with a higher `serial` are unread. */
    lastReadNoticeSerial: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.activityId, table.userId] }),
    index().on(table.userId),
    index().on(table.activityId, table.state, table.userId),
    uniqueIndex("memberships_one_owner")
      .on(table.activityId)
      .where(sql`role = 'owner'`),
  ],
);

/**
 * Each stretch of being an active member. A season's score starts with the first stretch that
 * reaches into that season, so leaving and returning wipes out no absence.
 */
export const membershipPeriods = pgTable(
  "membership_periods",
  {
    id: uuid().primaryKey().defaultRandom(),
    activityId: belongsToActivity(),
    userId: belongsToUser(),
    joinedAt: instant().notNull(),
    leftAt: instant(),
  },
  (table) => [
    index().on(table.activityId, table.userId),
    index().on(table.userId),
  ],
);
