import type { Feature } from "../feature";
import { makeAuthRoute, makeSignOutRoute } from "./authRoute";

export const authFeature: Feature = {
  publicRoutes: [makeAuthRoute],
  accountRoutes: [makeSignOutRoute],
};
