import type { Point } from "@lednacek/domain/distance";
import { z } from "zod";

import type { Forecast } from "./forecast";

const TIMEOUT_MS = 5_000;

const forecastSchema = z.object({
  hourly: z.object({ temperature_2m: z.array(z.number().nullable()).max(1) }),
});

const hourOutOfRangeSchema = z.object({
  reason: z.string().includes("out of allowed range"),
});

function hourQuery({ lat, lng }: Point, at: Date): URLSearchParams {
  const hour = `${at.toISOString().slice(0, 13)}:00`;
  return new URLSearchParams({
    // About a kilometre: as fine as the weather models, and no one's garden.
    latitude: lat.toFixed(2),
    longitude: lng.toFixed(2),
    hourly: "temperature_2m",
    start_hour: hour,
    end_hour: hour,
  });
}

/** Throws only errors of its own: those of `fetch` and of the service can quote the coordinates. */
export function makeOpenMeteoForecast(baseUrl: string): Forecast {
  const endpoint = `${baseUrl.replace(/\/$/, "")}/v1/forecast`;

  return {
    async airTemperature(point, at) {
      const response = await fetch(`${endpoint}?${hourQuery(point, at)}`, {
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }).catch(() => {
        throw new Error("The forecast service did not answer");
      });

      const body: unknown = await response.json().catch(() => undefined);
      if (hourOutOfRangeSchema.safeParse(body).success) return undefined;

      const forecast = forecastSchema.safeParse(body);
      if (!forecast.success) {
        throw new Error(
          `The forecast service answered ${response.status} without a forecast`,
        );
      }
      return forecast.data.hourly.temperature_2m[0] ?? undefined;
    },
  };
}
