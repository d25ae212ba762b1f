import type { Feature } from "../feature";
import { makeStatisticsRoute } from "./statisticsRoute";

export const statisticsFeature: Feature = { routes: [makeStatisticsRoute] };
