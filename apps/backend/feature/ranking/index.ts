import type { Feature } from "../feature";

export const rankingFeature: Feature = {};
