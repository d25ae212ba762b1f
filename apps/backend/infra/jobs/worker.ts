import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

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

const RESTART_DELAY_MS = 1000;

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
    // Only with batching does the worker wait for a job's outcome to be written down, and notice
    // when that fails. Without it the failure would end the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

function startRunner(jobs: Job[], dependencies: Dependencies): Promise<Runner> {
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

/** Ends when told to, or when the runner gives up because it cannot write an outcome down. */
async function runUntilStopped(
  runner: Runner,
  signal: AbortSignal,
): Promise<void> {
  const gaveUp = once(runner.events, "pool:fatalError", { signal });
  await Promise.race([gaveUp, runner.promise]).catch(() => undefined);
  await runner.stop();
}

/** Runs jobs and schedules, through database outages. `stop` waits for the jobs in hand. */
export function startWorker(jobs: Job[], dependencies: Dependencies) {
  const stopping = new AbortController();

  async function keepRunning(): Promise<void> {
    while (!stopping.signal.aborted) {
      try {
        const runner = await startRunner(jobs, dependencies);
        await runUntilStopped(runner, stopping.signal);
      } catch (error) {
        dependencies.logger.error(describeFault(error), "jobs are waiting");
        await setTimeout(RESTART_DELAY_MS);
      }
    }
  }

  const stopped = keepRunning();
  return {
    stop(): Promise<void> {
      stopping.abort();
      return stopped;
    },
  };
}

/** Runs what is due and returns, where `startWorker` keeps waiting for more. */
export function runDueJobs(
  jobs: Job[],
  dependencies: Dependencies,
): Promise<void> {
  return runOnce(workerOptions(jobs, dependencies));
}
