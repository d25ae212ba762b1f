import type { Database } from "../../infra/database/database";
import type { QueueOptions } from "../../infra/jobs/job";
import { type Push, userNamedIn } from "./push";
import { pushJob } from "./pushJob";

/** The push goes out only if the transaction commits, and a failed send never undoes that. */
export function notifyMembers(
  transaction: Database,
  push: Push,
  options: Omit<QueueOptions, "aboutUserId"> = {},
): Promise<void> {
  return pushJob.enqueue(
    transaction,
    { push },
    { ...options, aboutUserId: userNamedIn(push) },
  );
}
