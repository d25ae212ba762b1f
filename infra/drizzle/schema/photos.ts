import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { belongsToUser } from "./users";

export const photos = pgTable(
  "photos",
  {
    id: uuid().primaryKey(),
    userId: belongsToUser(),
    storagePath: text().notNull().unique("photos_storage_path_unique"),
    width: integer().notNull(),
    height: integer().notNull(),
    /** When it was uploaded, or last saved with an entry. */
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
