import type { Feature } from "../feature";
import { makeHomeRoute } from "./homeRoute";

export const homeFeature: Feature = { routes: [makeHomeRoute] };
