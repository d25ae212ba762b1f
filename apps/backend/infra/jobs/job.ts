import { sql } from "drizzle-orm";
import type { z } from "zod";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../database/database";

export type Job = {
  name: string;
  /** A cron pattern in UTC, for a job that runs by itself. */
  schedule?: string;
  run(dependencies: Dependencies, payload: unknown): Promise<void>;
};

export type QueueOptions = {
  delaySeconds?: number;
  /** The job takes the place of a waiting one with the same key. */
  key?: string;
  /** Whose data the payload holds. The job is dropped when that account is deleted. */
  aboutUserId?: string;
};

type QueuedJob<Payload> = Job & {
  /** Pass the transaction that causes the job: it is queued only if that commits. */
  enqueue(
    database: Database,
    payload: Payload,
    options?: QueueOptions,
  ): Promise<void>;
};

// The waits grow exponentially, so the last attempt comes about a day after the first.
const MAX_ATTEMPTS = 14;

export function queuedJob<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  run: (dependencies: Dependencies, payload: Payload) => Promise<void>,
): QueuedJob<Payload> {
  return {
    name,
    run: (dependencies, payload) =>
      run(dependencies, payloadSchema.parse(payload)),
    async enqueue(database, payload, options = {}) {
      const { delaySeconds = 0, key = null, aboutUserId } = options;
      await database.execute(sql`
        select graphile_worker.add_job(
          ${name},
          ${JSON.stringify(payload)}::json,
          run_at => now() + make_interval(secs => ${delaySeconds}),
          max_attempts => ${MAX_ATTEMPTS},
          job_key => ${key},
          flags => ${aboutUserId ? sql`array[${aboutUserId}]` : null}
        )`);
    },
  };
}

/** However many instances there are, only one runs it at each scheduled time. */
export function scheduledJob(
  name: string,
  schedule: string,
  run: (dependencies: Dependencies) => Promise<void>,
): Job {
  return { name, schedule, run };
}
