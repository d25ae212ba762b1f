import { percentOf } from "@lednacek/domain/consistency";
import { formatFraction, formatScore } from "@lednacek/i18n/formatScore";
import type { RankingRow } from "@lednacek/types/ranking";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "../../components/Avatar";
import { Text } from "../../components/Text";
import { useIsNarrow } from "../../theme/useIsNarrow";

export function RankedMember({ row }: { row: RankingRow }) {
  const { t } = useTranslation(["ranking", "membership"]);
  const hasRoomForAvatar = !useIsNarrow();
  const { place, displayName, isOwn, attended, held } = row;
  const name = isOwn ? t("membership:you", { name: displayName }) : displayName;
  const spoken = [
    t("place", { place }),
    name,
    formatScore(row),
    formatFraction(row),
  ];

  return (
    <View
      accessible
      aria-label={spoken.join(", ")}
      className="flex-row items-center gap-2.5 px-4 py-3"
    >
      <Text tone="muted" className="min-w-6">
        {place}.
      </Text>
      {hasRoomForAvatar && <Avatar name={displayName} />}
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="strong" className="shrink">
            {name}
          </Text>
          <View className="ml-auto flex-row items-baseline gap-2">
            {held > 0 && (
              <Text variant="caption" tone="muted">
                {attended}/{held}
              </Text>
            )}
            <Text variant="strong" className="min-w-12 text-right">
              {formatScore(row)}
            </Text>
          </View>
        </View>
        <View className="h-1.5 rounded-full bg-sunken">
          <View
            className={`h-1.5 rounded-full ${isOwn ? "bg-accent" : "bg-brand"}`}
            style={{ width: `${percentOf(row) ?? 0}%` }}
          />
        </View>
      </View>
    </View>
  );
}
