import type { Feature } from "../feature";
import { makeCheckInRoute } from "./checkInRoute";

export const checkInFeature: Feature = { routes: [makeCheckInRoute] };
