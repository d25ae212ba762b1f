import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldPair } from "../../components/form/FieldPair";
import { NumberField } from "../../components/form/NumberField";
import { Text } from "../../components/Text";
import type { ActivityForm } from "./useActivityForm";

export function WindowFields({ form }: { form: ActivityForm }) {
  const { t } = useTranslation("activity");

  return (
    <View className="gap-1.5">
      <FieldPair>
        <NumberField
          form={form}
          name="checkInBeforeMin"
          label={t("editor.before")}
          next="checkInAfterMin"
          unit="minutes"
        />
        <NumberField
          form={form}
          name="checkInAfterMin"
          label={t("editor.after")}
          unit="minutes"
        />
      </FieldPair>
      <Text variant="caption" tone="muted">
        {t("editor.windowHint")}
      </Text>
    </View>
  );
}
