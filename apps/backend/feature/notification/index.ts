import type { Feature } from "../feature";
import { pushJob } from "./pushJob";
import { makePushTokenRoute } from "./pushTokenRoute";
import { reminderJob } from "./reminderJob";

export const notificationFeature: Feature = {
  // A child who waits for a guardian is sent nothing, but still takes the phone from its last user.
  accountRoutes: [makePushTokenRoute],
  jobs: [pushJob, reminderJob],
};
