import {
  parseCronItems,
  type Runner,
  type RunnerOptions,
  run,
  runOnce,
  type Task,
} from "graphile-worker";

import type { Dependencies } from "../../dependencies";
import { describeFault } from "../logging/describeFault";
import type { Job } from "./job";
import { makeWorkerLogger } from "./workerLogger";

function toTask(job: Job, dependencies: Dependencies): Task {
  return (payload) =>
    job.run(dependencies, payload).catch((error: unknown) => {
      // The worker logs and stores the message, so it must hold no user's data.
      throw new Error(JSON.stringify(describeFault(error)));
    });
}

function workerOptions(jobs: Job[], dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.database.$client,
    logger: makeWorkerLogger(dependencies.logger),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, toTask(job, dependencies)]),
    ),
    noHandleSignals: true,
  };
}

export function startWorker(
  jobs: Job[],
  dependencies: Dependencies,
): Promise<Runner> {
  const schedules = jobs.flatMap(({ name, schedule }) =>
    schedule
      ? [
          {
            task: name,
            match: schedule,
            options: { backfillPeriod: 0, maxAttempts: 1 },
          },
        ]
      : [],
  );
  return run({
    ...workerOptions(jobs, dependencies),
    concurrency: 4,
    parsedCronItems: parseCronItems(schedules),
  });
}

/** Runs what is due and returns, where `startWorker` keeps waiting for more. */
export function runDueJobs(
  jobs: Job[],
  dependencies: Dependencies,
): Promise<void> {
  return runOnce({
    ...workerOptions(jobs, dependencies),
    // Only with batching does the worker wait until each job's outcome is written down.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}
