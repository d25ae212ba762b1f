import type { Feature } from "../feature";
import { makeDiscoverRoute } from "./discoverRoute";

export const discoverFeature: Feature = { routes: [makeDiscoverRoute] };
