import type { Score } from "@lednacek/domain/consistency";
import { formatFraction, formatScore } from "@lednacek/i18n/formatScore";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { Text } from "../../components/Text";

type OwnScoreCardProps = { score: Score; place?: number };

export function OwnScoreCard({ score, place }: OwnScoreCardProps) {
  const { t } = useTranslation("ranking");

  return (
    <Card
      variant="soft"
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <View>
        <Text variant="caption" tone="muted">
          {t("own")}
        </Text>
        <Text variant="title" tone="brand">
          {formatScore(score)}
        </Text>
      </View>
      <View className="items-end">
        {place !== undefined && score.held > 0 && (
          <Text variant="strong">{t("place", { place })}</Text>
        )}
        <Text variant="caption" tone="muted">
          {formatFraction(score)}
        </Text>
      </View>
    </Card>
  );
}
