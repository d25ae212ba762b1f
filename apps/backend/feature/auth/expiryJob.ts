import { dropGivenUpJobs } from "../../infra/jobs/dropJobs";
import { scheduledJob } from "../../infra/jobs/job";
import { makeRateLimitRepository } from "../../rateLimit/rateLimitRepository";
import { makeMailedLinkRepository } from "../account/mailedLinkRepository";
import { makeResetCodeRepository } from "./resetCodeRepository";
import { makeSignInUsecase } from "./signInUsecase";

/** Only tidies up: each of these stops working on time without it. */
export const expiryJob = scheduledJob(
  "removeExpired",
  "17 * * * *",
  async (dependencies) => {
    const { database, clock } = dependencies;
    await makeSignInUsecase(dependencies).removeExpired();
    await makeResetCodeRepository(database).removeExpired(clock());
    await makeMailedLinkRepository(database).removeExpired(clock());
    await makeRateLimitRepository(database).removeExpired();
    await dropGivenUpJobs(database);
  },
);
