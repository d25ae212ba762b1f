import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { dropJobsAbout } from "../../infra/jobs/dropJobs";
import { makeRateLimitRepository } from "../../rateLimit/rateLimitRepository";
import { archiveActivity } from "../activity/archiveActivity";
import { discardPhotosOfUser } from "../photo/photoLifecycle";
import { makeDeletionRepository } from "./deletionRepository";
import { makeUserRepository, type UserRow } from "./userRepository";

async function closeActivities(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const deletions = makeDeletionRepository(transaction);
  for (const { id, fate } of await deletions.listOwned(userId, now)) {
    if (fate === "archived") await archiveActivity(transaction, id, now);
  }
  await deletions.removeUnsharedActivities(userId);
}

/** What no foreign key ties to the user. Everything else goes with their row. */
async function removeTraces(
  transaction: Database,
  user: UserRow,
): Promise<void> {
  const limits = makeRateLimitRepository(transaction);
  await discardPhotosOfUser(transaction, user.id);
  await makeDeletionRepository(transaction).removeReportsAbout(user.id);
  await dropJobsAbout(transaction, user.id);
  await limits.forget(user.id);
  await limits.forget(user.email);
}

export function makeDeletionUsecase({
  database,
  clock,
}: Pick<Dependencies, "database" | "clock">) {
  return {
    listOwned: (userId: string) =>
      makeDeletionRepository(database).listOwned(userId, clock()),

    deleteAccount: (userId: string): Promise<void> =>
      database.transaction(async (transaction) => {
        const users = makeUserRepository(transaction);
        // Activities first, as in every other transaction. Nobody can then join or hand one over.
        await makeDeletionRepository(transaction).lockActivitiesOf(userId);
        const user = await users.lockAndFind(userId);
        if (!user) return;

        await closeActivities(transaction, userId, clock());
        await removeTraces(transaction, user);
        await users.remove(userId);
      }),
  };
}
