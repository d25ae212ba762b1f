import { t } from "@lednacek/i18n";
import type { AirForecast, ForecastQuery } from "@lednacek/types/forecast";

import type { Dependencies } from "../../dependencies";
import { describeFault } from "../../infra/logging/describeFault";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { notPossible, Refusal } from "../../refusal";
import { readEntryTime } from "../diary/entryTime";

export function makeForecastUsecase({
  database,
  forecast,
  clock,
  logger,
}: Dependencies) {
  const lookUps = makeRateLimit(database, {
    name: "forecast",
    times: 60,
    perMinutes: 60,
  });

  function refuseAsFailed(error: unknown): never {
    logger.warn(describeFault(error), "forecast failed");
    throw new Refusal(503, {
      code: "forecastFailed",
      message: t("diary:forecast.failed"),
    });
  }

  return {
    async read(
      userId: string,
      { at, ...pin }: ForecastQuery,
    ): Promise<AirForecast> {
      if (!forecast)
        throw notPossible("noForecast", t("diary:forecast.notConfigured"));

      const instant = at ? readEntryTime(at, clock()) : clock();
      await lookUps.spend(userId);
      const airC = await forecast
        .airTemperature(pin, instant)
        .catch(refuseAsFailed);
      if (airC === undefined)
        throw notPossible("noForecastThen", t("diary:forecast.noValue"));
      return { airC };
    },
  };
}
