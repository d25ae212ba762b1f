import { AUTH_PROVIDERS, USER_STATUSES } from "@lednacek/domain/vocabulary";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "./columns";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text(),
    googleSubject: text().unique("users_google_subject_unique"),
    authProvider: text({ enum: AUTH_PROVIDERS }).notNull(),
    displayName: text().notNull(),
    birthDate: date().notNull(),
    status: text({ enum: USER_STATUSES }).notNull(),
    guardianContact: text(),
    /** Set exactly while an approval holds. */
    guardianApprovedAt: instant(),
    /** The guardian's last "no", until the child asks again. */
    guardianRefusal: text({ enum: ["declined", "withdrawn"] }),
    /** After a first approval, nobody else can become the guardian. */
    guardianFixed: boolean().notNull().default(false),
    notifyNotices: boolean().notNull().default(true),
    notifyJoinRequests: boolean().notNull().default(true),
    notifyJoinDecisions: boolean().notNull().default(true),
    notifyReminders: boolean().notNull().default(true),
    notifySessionChanges: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("users_not_active_index")
      .on(table.id, table.status, table.birthDate)
      .where(sql`status <> 'active'`),
  ],
);

/** Whatever belongs to a user goes with their account. */
export const belongsToUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

/** What a user made for others outlives the account, without its author. */
export const madeByUser = () =>
  uuid().references(() => users.id, { onDelete: "set null" });

export const signIns = pgTable(
  "sign_ins",
  {
    tokenHash: text().primaryKey(),
    userId: belongsToUser(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const resetCodes = pgTable("reset_codes", {
  userId: belongsToUser().primaryKey(),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** Single-use links that we mail and that open a page in a browser. */
export const mailedLinks = pgTable(
  "mailed_links",
  {
    tokenHash: text().primaryKey(),
    userId: belongsToUser(),
    purpose: text({ enum: ["approval", "withdrawal", "deletion"] }).notNull(),
    expiresAt: instant().notNull(),
    usedAt: instant(),
  },
  (table) => [index().on(table.userId)],
);
