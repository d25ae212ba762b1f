import type { AirForecast, ForecastQuery } from "@lednacek/types/forecast";
import { useMutation } from "@tanstack/react-query";

import { useApi } from "../../api/useApi";

/** A mutation, because it runs on a tap and its answer is not kept. */
export function useForecastLookUp() {
  const api = useApi();
  return useMutation({
    mutationFn: async (params: ForecastQuery) =>
      (await api.get<AirForecast>("/forecast", { params })).data,
  });
}
