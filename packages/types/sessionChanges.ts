import { z } from "zod";

import { activitySchema } from "./activity";
import { dateSchema, timeSchema } from "./dateFields";
import {
  latitudeSchema,
  lineSchema,
  longitudeSchema,
  orEmpty,
  waterTemperatureSchema,
} from "./fields";

export const MAX_CANCEL_REASON_LENGTH = 120;

const { placeName, rules } = activitySchema.shape;

export const newSessionSchema = z.object({
  date: dateSchema,
  startTime: timeSchema,
  durationMin: rules.element.shape.durationMin,
  /** Left out, the session is at the activity's usual place. */
  place: z
    .object({ placeName, lat: latitudeSchema, lng: longitudeSchema })
    .nullish(),
});

export type NewSession = z.infer<typeof newSessionSchema>;

export const cancellationSchema = z.object({
  reason: lineSchema({ min: 1, max: MAX_CANCEL_REASON_LENGTH }),
});

export type Cancellation = z.infer<typeof cancellationSchema>;

/** An empty value takes the reading back. */
export const waterReadingSchema = z.object({
  waterC: orEmpty(waterTemperatureSchema),
});

export type WaterReading = z.infer<typeof waterReadingSchema>;
