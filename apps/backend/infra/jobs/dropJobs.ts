import { type SQL, sql } from "drizzle-orm";

import type { Database } from "../database/database";

async function dropJobs(database: Database, condition: SQL): Promise<void> {
  await database.execute(sql`
    select graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where ${condition})
    )`);
}

export function dropJobsAbout(
  database: Database,
  userId: string,
): Promise<void> {
  return dropJobs(database, sql`flags ? ${userId}`);
}

/** The worker would keep them for ever, and a mail's job holds an address. */
export function dropGivenUpJobs(database: Database): Promise<void> {
  return dropJobs(database, sql`attempts >= max_attempts`);
}
