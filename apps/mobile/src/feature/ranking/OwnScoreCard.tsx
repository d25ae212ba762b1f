import type { Score } from "@lednacek/domain/consistency";
import { formatFraction, formatScore } from "@lednacek/i18n/formatScore";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { Text } from "../../components/Text";

const LINE = "flex-row flex-wrap items-baseline justify-between gap-x-3";

type OwnScoreCardProps = { score: Score; place?: number };

export function OwnScoreCard({ score, place }: OwnScoreCardProps) {
  const { t } = useTranslation("ranking");

  return (
    <Card variant="soft">
      <View className={LINE}>
        <Text variant="caption" tone="muted">
          {t("own")}
        </Text>
        {place !== undefined && score.held > 0 && (
          <Text variant="strong">{t("place", { place })}</Text>
        )}
      </View>
      <View className={LINE}>
        <Text variant="title" tone="brand">
          {formatScore(score)}
        </Text>
        <Text variant="caption" tone="muted">
          {formatFraction(score)}
        </Text>
      </View>
    </Card>
  );
}
