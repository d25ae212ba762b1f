import { writeCoordinates } from "@lednacek/domain/coordinates";
import { formatTimeRange } from "@lednacek/i18n/formatDate";
import { formatMetres } from "@lednacek/i18n/formatNumber";
import type { SessionDetail } from "@lednacek/types/session";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { Text } from "../../components/Text";
import { PlaceMap } from "../place/PlaceMap";

export function SessionPlace({ session }: { session: SessionDetail }) {
  const { t } = useTranslation("session");
  const { placeName, lat, lng, radiusM, opensAt, closesAt } = session;

  return (
    <Card variant="flush">
      <PlaceMap lat={lat} lng={lng} radiusM={radiusM} />
      <View className="gap-3 p-4">
        <Fact icon={MapPin}>
          <Text variant="strong">{placeName}</Text>
          <Text selectable variant="caption" tone="muted">
            {writeCoordinates({ lat, lng })}
          </Text>
        </Fact>
        {session.cancelReason === null && (
          <Fact icon={Clock}>
            <Text variant="strong">
              {t("detail.window", {
                times: formatTimeRange(opensAt, closesAt),
              })}
            </Text>
            <Text variant="caption" tone="muted">
              {t("detail.radius", { radius: formatMetres(radiusM) })}
            </Text>
          </Fact>
        )}
      </View>
    </Card>
  );
}
