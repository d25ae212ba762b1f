import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { belongsToActivity } from "./activities";
import { instant } from "./columns";
import { madeByUser } from "./users";

export const notices = pgTable(
  "notices",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders notices where two times could be equal, for paging and for the read marker. */
    serial: integer().notNull().generatedAlwaysAsIdentity(),
    activityId: belongsToActivity(),
    authorId: madeByUser(),
    title: text().notNull(),
    body: text().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [
    index().on(table.activityId, table.serial),
    index().on(table.authorId),
  ],
);
