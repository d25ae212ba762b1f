import { z } from "zod";

import { entryTimeSchema } from "./diary";
import { latitudeSchema, longitudeSchema } from "./fields";

/** Without `at` the forecast is for the present hour. */
export const forecastQuerySchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  at: entryTimeSchema.optional(),
});
export type ForecastQuery = z.infer<typeof forecastQuerySchema>;

export type AirForecast = { airC: number };
