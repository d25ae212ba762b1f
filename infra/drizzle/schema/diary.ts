import { ENTRY_SOURCES, ENTRY_TYPES } from "@lednacek/domain/vocabulary";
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

import { instant, temperature } from "./columns";
import { sessions } from "./sessions";
import { belongsToUser } from "./users";

export const diaryEntries = pgTable(
  "diary_entries",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: belongsToUser(),
    type: text({ enum: ENTRY_TYPES }).notNull(),
    at: instant().notNull(),
    source: text({ enum: ENTRY_SOURCES }).notNull(),
    /** An imported entry outlives its session and activity. */
    sessionId: text().references(() => sessions.id, { onDelete: "set null" }),
    /** The attendance that it was imported from, which may since have been removed. */
    attendanceId: uuid(),
    placeName: text(),
    waterC: temperature(),
    airC: temperature(),
    airFromForecast: boolean().notNull().default(false),
    durationSec: integer(),
    distanceM: integer(),
    feelBefore: integer(),
    feelAfter: integer(),
    note: text(),
    photoIds: uuid().array().notNull().default([]),
    userEdited: boolean().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    // With `updatedAt` in it, the diary's revision is read from the index alone.
    index().on(table.userId, table.at, table.id, table.updatedAt),
    index().on(table.userId, table.type, table.at, table.id),
    uniqueIndex("diary_entries_one_import")
      .on(table.sessionId, table.userId)
      .where(sql`session_id is not null`),
    index("diary_entries_photos_index")
      .using("gin", table.photoIds)
      .where(sql`photo_ids <> '{}'`),
  ],
);

/** Sessions whose imported entry the user deleted, so that no later import brings it back. */
export const deletedImports = pgTable(
  "deleted_imports",
  { userId: belongsToUser(), sessionId: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.sessionId] })],
);

export const safetyNoteReaders = pgTable("safety_note_readers", {
  userId: belongsToUser().primaryKey(),
});
