import { reports } from "@lednacek/drizzle/schema/reports";

import type { Database } from "../../infra/database/database";
import { onlyRow } from "../../infra/database/queryTools";

export type ReportRow = typeof reports.$inferSelect;

export function makeReportRepository(database: Database) {
  return {
    async insert(report: Omit<ReportRow, "id">): Promise<ReportRow> {
      return database.insert(reports).values(report).returning().then(onlyRow);
    },
  };
}
