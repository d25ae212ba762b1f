import { writeCoordinates } from "@lednacek/domain/coordinates";
import { formatSchedule } from "@lednacek/i18n/formatActivity";
import { formatDateRange } from "@lednacek/i18n/formatDate";
import { formatMetres } from "@lednacek/i18n/formatNumber";
import type { Activity } from "@lednacek/types/activity";
import type { SeasonFields } from "@lednacek/types/season";
import MapPin from "lucide-react-native/icons/map-pin";
import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { Text } from "../../components/Text";
import { PlaceMap } from "../place/PlaceMap";

function datesOf({ seasonStart, seasonEnd }: SeasonFields): string {
  return formatDateRange({ from: seasonStart, to: seasonEnd });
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
