import type { Feature } from "../feature";

export const forecastFeature: Feature = {};
