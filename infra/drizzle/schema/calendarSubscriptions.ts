import { index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { belongsToActivity } from "./activities";
import { belongsToUser } from "./users";

export const calendarSubscriptions = pgTable(
  "calendar_subscriptions",
  {
    activityId: belongsToActivity(),
    userId: belongsToUser(),
    /** Not hashed: the member can look the address up again, and it opens only a schedule. */
    secret: text().notNull().unique(),
  },
  (table) => [
    primaryKey({ columns: [table.activityId, table.userId] }),
    index().on(table.userId),
  ],
);
