import type { Feature } from "../feature";

export const checkInFeature: Feature = {};
