import { addMinutes } from "@lednacek/domain/pragueTime";
import { z } from "zod";

import type { Database } from "../../infra/database/database";
import { queuedJob, scheduledJob } from "../../infra/jobs/job";
import { makePhotoRepository } from "./photoRepository";

const FILES_PER_JOB = 200;
// Long enough for an editor that was left open overnight.
const ABANDONED_AFTER_MIN = 24 * 60;

/** Removes those of the files that belong to no photo. */
export const removeStrayFilesJob = queuedJob(
  "removeStrayPhotoFiles",
  z.object({ paths: z.array(z.string()) }),
  async ({ database, photoStorage }, { paths }) => {
    const known = await makePhotoRepository(database).knownPaths(paths);
    for (const path of paths) {
      if (!known.includes(path)) await photoStorage.remove(path);
    }
  },
);

export async function queueFileRemoval(
  transaction: Database,
  paths: string[],
): Promise<void> {
  for (let first = 0; first < paths.length; first += FILES_PER_JOB) {
    await removeStrayFilesJob.enqueue(transaction, {
      paths: paths.slice(first, first + FILES_PER_JOB),
    });
  }
}

/** A photo is abandoned when its entry was never saved. */
export const removeAbandonedPhotosJob = scheduledJob(
  "removeAbandonedPhotos",
  "40 2 * * *",
  ({ database, clock }) =>
    database.transaction(async (transaction) => {
      const since = addMinutes(clock(), -ABANDONED_AFTER_MIN);
      const paths =
        await makePhotoRepository(transaction).removeUnusedSince(since);
      await queueFileRemoval(transaction, paths);
    }),
);
