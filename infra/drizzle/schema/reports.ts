import { REPORT_REASONS, REPORT_SUBJECTS } from "@lednacek/domain/vocabulary";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { belongsToActivity } from "./activities";
import { instant } from "./columns";
import { madeByUser } from "./users";

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    activityId: belongsToActivity(),
    reporterId: madeByUser(),
    subject: text({ enum: REPORT_SUBJECTS }).notNull(),
    /** Of the activity, notice or user. No foreign key: a report outlives a deleted notice. */
    subjectId: uuid().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    details: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.activityId), index().on(table.reporterId)],
);
