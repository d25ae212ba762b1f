import { readCoordinates } from "@lednacek/domain/coordinates";
import { t } from "@lednacek/i18n";
import { z } from "zod";

/** Coordinates as one typed or pasted text, giving `{ lat, lng }`. */
export const pinSchema = z
  .string()
  .trim()
  .min(1, t("activity:pin.missing"))
  .transform(readCoordinates)
  .pipe(
    z.object(
      { lat: z.number(), lng: z.number() },
      t("activity:pin.unreadable"),
    ),
  );
