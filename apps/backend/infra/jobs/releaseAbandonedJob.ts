import { sql } from "drizzle-orm";

import { scheduledJob } from "./job";

/**
 * Hands on the jobs of an instance that died, which the worker would do only after four hours.
 * No job takes ten minutes.
 */
export const releaseAbandonedJob = scheduledJob(
  "releaseAbandonedJobs",
  "* * * * *",
  async ({ database }) => {
    await database.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - interval '10 minutes'
      ))`);
  },
);
