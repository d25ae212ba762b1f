import { t } from "@lednacek/i18n";
import { z } from "zod";

import { latitudeSchema, longitudeSchema, orEmpty } from "./fields";

export const fixSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  /** In metres. */
  accuracy: orEmpty(z.number().min(0, t("checkIn:refusal.negativeAccuracy"))),
});

export type Fix = z.infer<typeof fixSchema>;

export type CheckInResult =
  | { outcome: "confirmed" | "alreadyConfirmed" | "noSessionNow" }
  | { outcome: "tooFar"; distanceM: number };
