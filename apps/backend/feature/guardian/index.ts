import type { Feature } from "../feature";

export const guardianFeature: Feature = {};
