import type { Feature } from "../feature";
import { makeAccountRoute } from "./accountRoute";
import { makeDeletionPageRoute } from "./deletionPageRoute";

export const accountFeature: Feature = {
  publicRoutes: [makeDeletionPageRoute],
  accountRoutes: [makeAccountRoute],
};
