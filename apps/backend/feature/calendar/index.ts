import type { Feature } from "../feature";

export const calendarFeature: Feature = {};
