import {
  ACTIVITY_KINDS,
  ATTENDANCE_SOURCES,
} from "@lednacek/domain/vocabulary";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  doublePrecision,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { belongsToActivity, belongsToSeason } from "./activities";
import { instant, temperature } from "./columns";
import { belongsToUser, madeByUser } from "./users";

/** A session keeps its own window, kind and place name, so that an edit cannot change the past. */
export const sessions = pgTable(
  "sessions",
  {
    /** `<activity id>_2027-01-09_0800` */
    id: text().primaryKey(),
    activityId: belongsToActivity(),
    seasonId: belongsToSeason(),
    date: date().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    opensAt: instant().notNull(),
    closesAt: instant().notNull(),
    kind: text({ enum: ACTIVITY_KINDS }).notNull(),
    placeName: text().notNull(),
    /** Set only where a one-off session has its own pin. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    oneOff: boolean().notNull().default(false),
    /** Set exactly when the session is cancelled. */
    cancelReason: text(),
    waterC: temperature(),
    remindedAt: instant(),
  },
  (table) => [
    index().on(table.activityId, table.closesAt),
    index().on(table.seasonId, table.startsAt),
    // Partial, or the planner walks every activity's past along it to find one's next sessions.
    index().on(table.startsAt).where(sql`reminded_at is null`),
  ],
);

export const attendances = pgTable(
  "attendances",
  {
    id: uuid().primaryKey().defaultRandom(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    activityId: belongsToActivity(),
    userId: belongsToUser(),
    confirmedAt: instant().notNull(),
    distanceOk: boolean().notNull(),
    source: text({ enum: ATTENDANCE_SOURCES }).notNull(),
    recordedById: madeByUser(),
  },
  (table) => [
    uniqueIndex().on(table.sessionId, table.userId),
    index().on(table.userId, table.activityId),
    index().on(table.activityId),
    index().on(table.recordedById).where(sql`recorded_by_id is not null`),
  ],
);
