import type { Feature } from "../feature";
import { makeAccountRoute } from "./accountRoute";

export const accountFeature: Feature = { accountRoutes: [makeAccountRoute] };
