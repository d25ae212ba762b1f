import type { Point } from "@lednacek/domain/distance";

export type Forecast = {
  /** In °C, or undefined when that hour has no value. Rejects when the service fails. */
  airTemperature(point: Point, at: Date): Promise<number | undefined>;
};
