import type { Feature } from "../feature";
import {
  makeCalendarRoute,
  makeSubscribedCalendarRoute,
} from "./calendarRoute";

export const calendarFeature: Feature = {
  publicRoutes: [makeSubscribedCalendarRoute],
  routes: [makeCalendarRoute],
};
