import type { Feature } from "../feature";
import { makeCorrectionRoute } from "./correctionRoute";
import { makeGridRoute } from "./gridRoute";

export const attendanceFeature: Feature = {
  routes: [makeGridRoute, makeCorrectionRoute],
};
