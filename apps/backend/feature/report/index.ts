import type { Feature } from "../feature";

export const reportFeature: Feature = {};
