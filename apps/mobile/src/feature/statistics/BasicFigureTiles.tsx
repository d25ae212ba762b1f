import type { BasicFigures } from "@lednacek/domain/statistics";
import {
  formatDuration,
  formatNumber,
  formatTemperature,
} from "@lednacek/i18n/formatNumber";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../components/Text";
import { useIsNarrow } from "../../theme/useIsNarrow";
import { orDash } from "./figureText";

export function BasicFigureTiles({ figures }: { figures: BasicFigures }) {
  const { t } = useTranslation("statistics");
  const { count, totalDurationSec, averageWaterC } = figures;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Tile value={formatNumber(count)} caption={t("basic.count", { count })} />
      <Tile
        value={orDash(totalDurationSec, formatDuration)}
        caption={t("basic.duration")}
      />
      <Tile
        value={orDash(averageWaterC, formatTemperature)}
        caption={t("basic.water")}
      />
    </View>
  );
}

function Tile({ value, caption }: { value: string; caption: string }) {
  const isNarrow = useIsNarrow();

  return (
    <View
      accessible
      aria-label={`${value} ${caption}`}
      className={`grow rounded-card border border-line bg-surface py-3 ${isNarrow ? "px-2.5" : "px-3"}`}
    >
      <Text variant={isNarrow ? "heading" : "figure"}>{value}</Text>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    </View>
  );
}
