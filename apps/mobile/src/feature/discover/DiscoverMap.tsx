import type { Point } from "@lednacek/domain/distance";
import { type ComponentType, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { Card } from "../../components/Card";
import { ScreenFrame, useBottomInset } from "../../components/ScreenFrame";
import type {
  MapBounds,
  MapCircle,
  MapViewProps,
} from "../../device/MapViewProps";
import { MyLocationButton } from "../place/MyLocationButton";
import { WHOLE_COUNTRY } from "../place/mapFocus";
import { useActivitiesInRegion } from "./discoverQueries";
import type { DiscoverViewProps } from "./discoverView";
import { FoundActivityRow } from "./FoundActivityRow";
import { RegionSummary } from "./RegionSummary";

type DiscoverMapProps = DiscoverViewProps & {
  MapView: ComponentType<MapViewProps>;
};

/** The region goes to the server, so it is centred on a coarse grid and not on the user. */
function districtAround({ lat, lng }: Point): MapCircle {
  const coarse = (degrees: number) => Math.round(degrees * 10) / 10;
  return { lat: coarse(lat), lng: coarse(lng), radiusM: 15_000 };
}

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
  const selected = activities.find(({ id }) => id === selectedId);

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
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 top-3 items-end gap-2"
        >
          <MyLocationButton
            onFound={(point) => setFocus(districtAround(point))}
          />
        </View>
        {/* The margin leaves the map's own logo in sight, as its terms ask. */}
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 mb-8 items-end gap-3"
          style={{ bottom }}
        >
          {viewSwitch}
          <Card variant="flush" className="w-full">
            {selected ? (
              <FoundActivityRow activity={selected} />
            ) : (
              <RegionSummary query={inRegion} />
            )}
          </Card>
        </View>
      </View>
    </ScreenFrame>
  );
}
