import type { Feature } from "../feature";

export const statisticsFeature: Feature = {};
