import type { Feature } from "../feature";
import { makeDiaryRoute } from "./diaryRoute";
import { makeEntryRoute } from "./entryRoute";

export const diaryFeature: Feature = {
  routes: [makeDiaryRoute, makeEntryRoute],
};
