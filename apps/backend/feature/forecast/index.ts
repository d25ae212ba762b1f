import type { Feature } from "../feature";
import { makeForecastRoute } from "./forecastRoute";

export const forecastFeature: Feature = { routes: [makeForecastRoute] };
