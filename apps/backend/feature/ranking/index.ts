import type { Feature } from "../feature";
import { makeRankingRoute } from "./rankingRoute";

export const rankingFeature: Feature = { routes: [makeRankingRoute] };
