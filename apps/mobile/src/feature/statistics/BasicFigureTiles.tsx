import type { BasicFigures } from "@lednacek/domain/statistics";
import {
  formatDuration,
  formatNumber,
  formatTemperature,
} from "@lednacek/i18n/formatNumber";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Text } from "../../components/Text";
import { orDash } from "./figureText";

const USUAL_PHONE_WIDTH = 360;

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
  const isNarrow = useWindowDimensions().width < USUAL_PHONE_WIDTH;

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
