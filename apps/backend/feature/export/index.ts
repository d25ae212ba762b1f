import type { Feature } from "../feature";
import { makeExportRoute } from "./exportRoute";

export const exportFeature: Feature = { routes: [makeExportRoute] };
