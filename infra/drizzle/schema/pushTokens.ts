import { PUSH_PLATFORMS } from "@lednacek/domain/vocabulary";
import { index, pgTable, text } from "drizzle-orm/pg-core";

import { belongsToUser, signIns } from "./users";

/** A phone's token belongs to the sign-in that registered it last, and ends with it. */
export const pushTokens = pgTable(
  "push_tokens",
  {
    token: text().primaryKey(),
    platform: text({ enum: PUSH_PLATFORMS }).notNull(),
    userId: belongsToUser(),
    signInHash: text()
      .notNull()
      .references(() => signIns.tokenHash, { onDelete: "cascade" }),
  },
  (table) => [index().on(table.userId), index().on(table.signInHash)],
);
