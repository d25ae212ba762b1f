import type { Feature } from "../feature";
import { makeActivityRoute } from "./activityRoute";

export const activityFeature: Feature = { routes: [makeActivityRoute] };
