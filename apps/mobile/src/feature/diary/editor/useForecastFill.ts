import { formatNumber } from "@lednacek/i18n/formatNumber";
import type { AirForecast } from "@lednacek/types/forecast";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showFailure, showToast } from "../../../components/toast";
import { useForecastLookUp } from "../../forecast/forecastQueries";
import { useActivityPlaces } from "./useActivityPlaces";
import type { EntryForm } from "./useEntryEditor";

/** The forecast is for the pin of the chosen activity, never for where the phone is. */
export function useForecastFill(form: EntryForm) {
  const { t } = useTranslation("diary");
  const activities = useActivityPlaces();
  const lookUp = useForecastLookUp();
  const isShown = useWatch({ control: form.control, name: "airFromForecast" });

  function show({ airC }: AirForecast): void {
    form.setValue("airC", formatNumber(airC, 1), {
      shouldDirty: true,
      shouldValidate: true,
    });
    form.setValue("airFromForecast", true, { shouldDirty: true });
  }

  function fill(): void {
    const { placeName, date, time } = form.getValues();
    const pin = activities.find(
      (activity) =>
        activity.placeName.toLowerCase() === placeName?.trim().toLowerCase(),
    );
    if (!pin) {
      showToast(t("forecast.needsActivityPlace"));
      return;
    }
    lookUp.mutate(
      { lat: pin.lat, lng: pin.lng, at: `${date}T${time}` },
      { onSuccess: show, onError: showFailure },
    );
  }

  return {
    fill,
    isShown,
    isLoading: lookUp.isPending,
    markAsTyped: () =>
      form.setValue("airFromForecast", false, { shouldDirty: true }),
  };
}
