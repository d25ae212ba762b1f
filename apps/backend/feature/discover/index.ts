import type { Feature } from "../feature";

export const discoverFeature: Feature = {};
