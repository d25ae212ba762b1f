import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import { useOpenPage } from "./useOpenPage";

export function TermsNotice() {
  const { t } = useTranslation("legal");
  const openPage = useOpenPage();

  return (
    <View className="mt-auto pt-2">
      <Text variant="caption" tone="muted">
        {t("notice")}
      </Text>
      <View className="flex-row flex-wrap gap-x-5">
        <Button
          variant="link"
          label={t("terms.title")}
          onPress={() => openPage("/terms")}
        />
        <Button
          variant="link"
          label={t("privacy.title")}
          onPress={() => openPage("/privacy")}
        />
      </View>
    </View>
  );
}
