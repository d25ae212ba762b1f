import type { Feature } from "../feature";
import { makeJoiningRoute } from "./joiningRoute";

export const membershipFeature: Feature = { routes: [makeJoiningRoute] };
