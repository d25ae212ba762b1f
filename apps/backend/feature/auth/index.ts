import type { Feature } from "../feature";
import { makeAuthRoute, makeSignOutRoute } from "./authRoute";
import { expiryJob } from "./expiryJob";
import { makeResetRoute } from "./resetRoute";

export const authFeature: Feature = {
  publicRoutes: [makeAuthRoute, makeResetRoute],
  accountRoutes: [makeSignOutRoute],
  jobs: [expiryJob],
};
