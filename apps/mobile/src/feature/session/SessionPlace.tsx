import { writeCoordinates } from "@lednacek/domain/coordinates";
import { formatTimeRange } from "@lednacek/i18n/formatDate";
import { formatMetres } from "@lednacek/i18n/formatNumber";
import type { SessionDetail } from "@lednacek/types/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { PlaceMap } from "../place/PlaceMap";

export function SessionPlace({ session }: { session: SessionDetail }) {
  const { t } = useTranslation("session");
  const { placeName, lat, lng, radiusM, hasOwnPin, opensAt, closesAt } =
    session;

  return (
    <Card variant="flush">
      <PlaceMap lat={lat} lng={lng} radiusM={radiusM} />
      <View className="gap-1 px-4 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="strong">{placeName}</Text>
          {hasOwnPin && <Badge tone="attention" label={t("detail.ownPlace")} />}
        </View>
        <Text selectable variant="caption" tone="muted">
          {writeCoordinates({ lat, lng })}
        </Text>
        {session.cancelReason === null && (
          <Text variant="caption" tone="muted">
            {t("detail.window", {
              times: formatTimeRange(opensAt, closesAt),
              radius: formatMetres(radiusM),
            })}
          </Text>
        )}
      </View>
    </Card>
  );
}
