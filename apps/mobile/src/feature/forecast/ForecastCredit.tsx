import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Text } from "../../components/Text";
import { showFailure } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";

const OPEN_METEO_URL = "https://open-meteo.com/";

/** The data's licence asks for this link wherever a forecast value is shown. */
export function ForecastCredit() {
  const { t } = useTranslation("diary");
  const { links } = useDevice();

  return (
    <Pressable
      role="link"
      onPress={() => links.open(OPEN_METEO_URL).catch(showFailure)}
      className="min-h-12 justify-center py-2 active:opacity-70"
    >
      <Text variant="small" tone="muted">
        {t("forecast.creditLead")}
      </Text>
      <Text variant="small" tone="muted" className="underline">
        {t("forecast.credit")}
      </Text>
    </Pressable>
  );
}
