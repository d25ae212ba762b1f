import type { Feature } from "../feature";

export const noticeFeature: Feature = {};
