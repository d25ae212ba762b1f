import { MARKS } from "@lednacek/domain/consistency";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../components/Text";
import { useIsNarrow } from "../../theme/useIsNarrow";
import { MarkTile } from "./MarkTile";

export function GridLegend() {
  const { t } = useTranslation("attendance");
  const hasRoomForHint = !useIsNarrow();

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
      {MARKS.filter((mark) => mark !== "uncounted").map((mark) => (
        <View key={mark} className="flex-row items-center gap-1.5">
          <MarkTile small mark={mark} />
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1.3}>
            {t(`marks.${mark}`)}
          </Text>
        </View>
      ))}
      {hasRoomForHint && (
        <Text variant="small" tone="muted" className="ml-auto">
          {t("correctionHint")}
        </Text>
      )}
    </View>
  );
}
