import type { Forecast } from "@lednacek/backend/infra/forecast/forecast";

const DAY_MS = 86_400_000;
const YEARLY_MEAN_C = 9.5;
const YEARLY_SWING_C = 10;
const DAILY_SWING_C = 3.5;
const WARMEST_DAY_OF_YEAR = 200;
const WARMEST_HOUR_UTC = 14;

/** 1 at the peak, and -1 half a period away. */
function wave(position: number, peak: number, period: number): number {
  return Math.cos((2 * Math.PI * (position - peak)) / period);
}

/** An ordinary year in the Czech lowlands, the same at every place. */
export function makeStandInForecast(): Forecast {
  return {
    async airTemperature(_point, at) {
      const dayOfYear = (at.getTime() - Date.UTC(at.getUTCFullYear())) / DAY_MS;
      const airC =
        YEARLY_MEAN_C +
        YEARLY_SWING_C * wave(dayOfYear, WARMEST_DAY_OF_YEAR, 365) +
        DAILY_SWING_C * wave(at.getUTCHours(), WARMEST_HOUR_UTC, 24);
      return Number(airC.toFixed(1));
    },
  };
}
