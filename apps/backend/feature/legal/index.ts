import type { Feature } from "../feature";
import { makeLegalRoute } from "./legalRoute";

export const legalFeature: Feature = { publicRoutes: [makeLegalRoute] };
