import { type ComponentType, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { Card } from "../../components/Card";
import { ScreenFrame, useBottomInset } from "../../components/ScreenFrame";
import type { MapBounds, MapViewProps } from "../../device/MapViewProps";
import { MyLocationButton } from "../place/MyLocationButton";
import { WHOLE_COUNTRY } from "../place/mapFocus";
import { useActivitiesInRegion } from "./discoverQueries";
import type { DiscoverViewProps } from "./discoverView";
import { activitiesUnderPin, districtAround } from "./mapChoices";
import { PinnedActivities } from "./PinnedActivities";
import { RegionSummary } from "./RegionSummary";

type DiscoverMapProps = DiscoverViewProps & {
  MapView: ComponentType<MapViewProps>;
};

export function DiscoverMap({
  MapView,
  search,
  controls,
  viewSwitch,
}: DiscoverMapProps) {
  const { t } = useTranslation("discover");
  const bottom = useBottomInset();
  const [focus, setFocus] = useState(WHOLE_COUNTRY);
  const [region, setRegion] = useState<MapBounds | null>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const inRegion = useActivitiesInRegion(search, region);
  const activities = inRegion.data?.activities ?? [];
  const selected = activitiesUnderPin(activities, selectedId, region);

  function select(activityId?: string): void {
    Keyboard.dismiss();
    setSelectedId(activityId);
  }

  return (
    <ScreenFrame>
      <View className="gap-3 px-4 pb-3 pt-2">{controls}</View>
      <View className="flex-1 bg-sunken">
        <MapView
          accessibilityLabel={t("map")}
          focus={focus}
          pins={activities.map(({ id, name, lat, lng }) => ({
            id,
            lat,
            lng,
            label: name,
          }))}
          selectedPinId={selectedId}
          onPinPress={select}
          onPress={() => select(undefined)}
          onRegionChange={setRegion}
        />
        <MyLocationButton
          onFound={(point) => setFocus(districtAround(point))}
          className="absolute right-4 top-3"
        />
        {/* The margin leaves the map's own logo in sight, as its terms ask. */}
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 mb-8 max-h-[60%] gap-3"
          style={{ bottom }}
        >
          <View className="self-end">{viewSwitch}</View>
          <Card variant="flush" className="max-h-64 shrink">
            {selected.length > 0 ? (
              <PinnedActivities key={selectedId} activities={selected} />
            ) : (
              <RegionSummary query={inRegion} />
            )}
          </Card>
        </View>
      </View>
    </ScreenFrame>
  );
}
