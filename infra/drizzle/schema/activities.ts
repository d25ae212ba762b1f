import { ACTIVITY_KINDS, VISIBILITIES } from "@lednacek/domain/vocabulary";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "./columns";

export const activities = pgTable(
  "activities",
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    /** In lower case and without accents. */
    searchText: text().notNull(),
    kind: text({ enum: ACTIVITY_KINDS }).notNull(),
    kindLabel: text(),
    description: text().notNull(),
    visibility: text({ enum: VISIBILITIES }).notNull(),
    /** Shown in Discover. Otherwise only the invitation leads to it. */
    listed: boolean().notNull(),
    invitationCode: text()
      .notNull()
      .unique("activities_invitation_code_unique"),
    placeName: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusM: integer().notNull(),
    checkInBeforeMin: integer().notNull(),
    checkInAfterMin: integer().notNull(),
    archived: boolean().notNull().default(false),
    /** Taken down by the operator: nobody sees it, its members included. */
    hidden: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("activities_search_index").using(
      "gin",
      table.searchText.op("gin_trgm_ops"),
    ),
    index().on(table.lat, table.lng),
    index("activities_czech_order_index").on(
      sql`${table.name} collate "cs-CZ-x-icu"`,
      table.id,
    ),
  ],
);

export const belongsToActivity = () =>
  uuid()
    .notNull()
    .references(() => activities.id, { onDelete: "cascade" });

export const seasons = pgTable(
  "seasons",
  {
    id: uuid().primaryKey().defaultRandom(),
    activityId: belongsToActivity(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  (table) => [uniqueIndex().on(table.activityId, table.startDate)],
);

export const belongsToSeason = () =>
  uuid()
    .notNull()
    .references(() => seasons.id, { onDelete: "cascade" });

export const scheduleRules = pgTable(
  "schedule_rules",
  {
    id: uuid().primaryKey().defaultRandom(),
    seasonId: belongsToSeason(),
    weekday: integer().notNull(),
    /** `HH:mm` in Prague. */
    startTime: text().notNull(),
    durationMin: integer().notNull(),
  },
  (table) => [uniqueIndex().on(table.seasonId, table.weekday, table.startTime)],
);
