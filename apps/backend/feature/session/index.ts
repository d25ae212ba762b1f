import type { Feature } from "../feature";

export const sessionFeature: Feature = {};
