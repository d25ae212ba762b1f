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
  const lookUpLimit = makeRateLimit(database, {
    name: "forecast",
    times: 60,
    perMinutes: 60,
  });

  function refuseAsFailed(error: unknown): never {
    logger.warn(describeFault(error), "forecast failed");
    throw new Refusal(503, {
      code: "forecastFailed",
      message: t("diary:refusal.forecastFailed"),
    });
  }

  return {
    async read(
      userId: string,
      { at, ...pin }: ForecastQuery,
    ): Promise<AirForecast> {
      if (!forecast)
        throw notPossible("noForecast", t("diary:refusal.noForecast"));

      const instant = at ? readEntryTime(at, clock()) : clock();
      await lookUpLimit.spend(userId);
      const airC = await forecast
        .airTemperature(pin, instant)
        .catch(refuseAsFailed);
      if (airC === undefined)
        throw notPossible("noForecastThen", t("diary:refusal.noForecastThen"));
      return { airC };
    },
  };
}
