import type { Feature } from "../feature";
import { makeSeasonSessionsRoute } from "./seasonSessionsRoute";
import { makeSessionRoute } from "./sessionRoute";

export const sessionFeature: Feature = {
  routes: [makeSeasonSessionsRoute, makeSessionRoute],
};
