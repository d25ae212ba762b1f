import { writeCoordinates } from "@lednacek/domain/coordinates";
import { formatSchedule } from "@lednacek/i18n/formatActivity";
import { formatDateRange } from "@lednacek/i18n/formatDate";
import { formatMetres } from "@lednacek/i18n/formatNumber";
import type { Activity } from "@lednacek/types/activity";
import type { SeasonFields } from "@lednacek/types/season";
import MapPin from "lucide-react-native/icons/map-pin";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { type Glyph, Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { PlaceMap } from "../place/PlaceMap";

function datesOf({ seasonStart, seasonEnd }: SeasonFields): string {
  return formatDateRange({ from: seasonStart, to: seasonEnd });
}

function Fact({ icon, children }: { icon: Glyph; children: ReactNode }) {
  return (
    <View className="flex-row gap-3">
      <View className="pt-0.5">
        <Icon icon={icon} tone="brand" />
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}

/** Where and when the group meets. */
export function MeetingCard({ activity }: { activity: Activity }) {
  const { t } = useTranslation("activity");
  const { lat, lng, radiusM, nextSeason } = activity;

  return (
    <Card variant="flush">
      <PlaceMap lat={lat} lng={lng} radiusM={radiusM} />
      <View className="gap-3 p-4">
        <Fact icon={MapPin}>
          <Text variant="strong">{activity.placeName}</Text>
          <View className="flex-row flex-wrap gap-x-3">
            <Text variant="caption" tone="muted">
              {t("detail.radius", { radius: formatMetres(radiusM) })}
            </Text>
            <Text selectable variant="caption" tone="muted">
              {writeCoordinates(activity)}
            </Text>
          </View>
        </Fact>
        <Fact icon={Repeat}>
          {formatSchedule(activity.rules).map((line) => (
            <Text key={line} variant="strong">
              {line}
            </Text>
          ))}
          <Text variant="caption" tone="muted">
            {t("detail.season", { dates: datesOf(activity) })}
          </Text>
          {nextSeason && (
            <Text variant="caption" tone="muted">
              {t("detail.nextSeason", { dates: datesOf(nextSeason) })}
            </Text>
          )}
        </Fact>
      </View>
    </Card>
  );
}
