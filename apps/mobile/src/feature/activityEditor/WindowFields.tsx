import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../components/Text";
import { MinutesField } from "./MinutesField";
import type { ActivityForm } from "./useActivityForm";

export function WindowFields({ form }: { form: ActivityForm }) {
  const { t } = useTranslation("activity");

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <MinutesField
          form={form}
          name="checkInBeforeMin"
          label={t("editor.before")}
          next="checkInAfterMin"
          className="flex-1"
        />
        <MinutesField
          form={form}
          name="checkInAfterMin"
          label={t("editor.after")}
          className="flex-1"
        />
      </View>
      <Text variant="caption" tone="muted">
        {t("editor.windowHint")}
      </Text>
    </View>
  );
}
