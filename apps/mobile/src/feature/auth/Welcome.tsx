import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Mark } from "../../components/Mark";
import { Text } from "../../components/Text";

const SHORT_PHONE_HEIGHT = 740;

/** On a short phone the mark stands beside the name, so the way to register stays in sight. */
export function Welcome() {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < SHORT_PHONE_HEIGHT;

  return (
    <View className={isShort ? "mb-2 gap-2" : "mb-3 gap-1"}>
      <View className={`gap-3 ${isShort ? "flex-row items-center" : ""}`}>
        <Mark size={isShort ? 48 : 84} />
        <Text role="heading" variant="title">
          {t("appName")}
        </Text>
      </View>
      <Text variant={isShort ? "body" : "lead"} tone="muted">
        {t("tagline")}
      </Text>
    </View>
  );
}
