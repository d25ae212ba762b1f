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
  const { place, displayName, isOwn, held } = row;
  const name = isOwn ? t("membership:you", { name: displayName }) : displayName;
  // With nothing held there is no place to speak of.
  const isRanked = held > 0;
  const spoken = isRanked
    ? [t("place", { place }), name, formatScore(row), formatFraction(row)]
    : [name, formatFraction(row)];

  return (
    <View
      accessible
      aria-label={spoken.join(", ")}
      className="flex-row items-center gap-2.5 px-4 py-3"
    >
      <Text tone="muted" className="min-w-6">
        {isRanked && `${place}.`}
      </Text>
      {hasRoomForAvatar && <Avatar name={displayName} />}
      {isRanked ? (
        <Standing name={name} row={row} />
      ) : (
        <>
          <Text variant="strong" className="flex-1">
            {name}
          </Text>
          <Text variant="strong">{formatScore(row)}</Text>
        </>
      )}
    </View>
  );
}

function Standing({ name, row }: { name: string; row: RankingRow }) {
  return (
    <View className="flex-1 gap-2">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="strong" className="shrink">
          {name}
        </Text>
        <View className="ml-auto flex-row items-baseline gap-2">
          <Text variant="caption" tone="muted">
            {row.attended}/{row.held}
          </Text>
          <Text variant="strong" className="min-w-12 text-right">
            {formatScore(row)}
          </Text>
        </View>
      </View>
      <View className="h-1.5 rounded-full bg-sunken">
        <View
          className={`h-1.5 rounded-full ${row.isOwn ? "bg-accent" : "bg-brand"}`}
          style={{ width: `${percentOf(row) ?? 0}%` }}
        />
      </View>
    </View>
  );
}
