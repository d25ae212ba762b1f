import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useColors } from "../theme/useColors";

export function Spinner() {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label={t("loading")}
        size="large"
        color={colors.brand}
      />
    </View>
  );
}
