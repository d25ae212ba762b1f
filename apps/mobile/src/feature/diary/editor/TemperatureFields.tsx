import CloudSun from "lucide-react-native/icons/cloud-sun";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/Button";
import { FieldPair } from "../../../components/form/FieldPair";
import { TemperatureField } from "../../../components/form/TemperatureField";
import { ForecastCredit } from "../../forecast/ForecastCredit";
import type { EntryForm } from "./useEntryEditor";
import { useForecastFill } from "./useForecastFill";

export function TemperatureFields({ form }: { form: EntryForm }) {
  const { t } = useTranslation("diary");
  const forecast = useForecastFill(form);

  return (
    <View className="-mb-3">
      <FieldPair>
        <TemperatureField
          form={form}
          name="waterC"
          label={t("field.waterC")}
          next="airC"
        />
        <TemperatureField
          form={form}
          name="airC"
          label={t("field.airC")}
          next="minutes"
          onEdit={forecast.markAsTyped}
        />
      </FieldPair>
      <View className="flex-row-reverse flex-wrap justify-between gap-x-3">
        <Button
          saves
          variant="link"
          icon={CloudSun}
          label={t("forecast.fill")}
          loading={forecast.isLoading}
          onPress={forecast.fill}
        />
        {forecast.isShown && <ForecastCredit />}
      </View>
    </View>
  );
}
