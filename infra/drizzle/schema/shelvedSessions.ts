import { index, jsonb, pgTable, text } from "drizzle-orm/pg-core";

import { belongsToActivity } from "./activities";

/**
 * The sessions that were still ahead when their activity was archived. Out of `sessions`, they
 * reach no score, reminder or calendar, and a restore brings them back as they were.
 */
export const shelvedSessions = pgTable(
  "shelved_sessions",
  {
    id: text().primaryKey(),
    activityId: belongsToActivity(),
    /** The whole row of `sessions`. */
    session: jsonb().notNull(),
  },
  (table) => [index().on(table.activityId)],
);
