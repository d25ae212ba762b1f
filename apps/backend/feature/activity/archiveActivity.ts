import type { Database } from "../../infra/database/database";
import { makeActivityRepository } from "./activityRepository";
import { makeScheduleRepository } from "./scheduleRepository";

/** Ends the activity's future. Its history and its members stay. */
export async function archiveActivity(
  transaction: Database,
  activityId: string,
  now: Date,
): Promise<void> {
  await makeActivityRepository(transaction).setArchived(activityId, true);
  await makeScheduleRepository(transaction).shelve(activityId, now);
}

export async function restoreActivity(
  transaction: Database,
  activityId: string,
  now: Date,
): Promise<void> {
  await makeActivityRepository(transaction).setArchived(activityId, false);
  await makeScheduleRepository(transaction).unshelve(activityId, now);
}
