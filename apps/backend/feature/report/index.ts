import type { Feature } from "../feature";
import { makeReportRoute } from "./reportRoute";

export const reportFeature: Feature = { routes: [makeReportRoute] };
