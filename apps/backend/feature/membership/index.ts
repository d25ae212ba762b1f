import type { Feature } from "../feature";
import { makeJoiningRoute } from "./joiningRoute";
import { makeMemberRoute } from "./memberRoute";

export const membershipFeature: Feature = {
  routes: [makeJoiningRoute, makeMemberRoute],
};
