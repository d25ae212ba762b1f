import type { Feature } from "../feature";
import { makeDecisionRoute } from "./decisionRoute";
import { makeRequestRoute } from "./requestRoute";

export const guardianFeature: Feature = {
  publicRoutes: [makeDecisionRoute],
  accountRoutes: [makeRequestRoute],
};
