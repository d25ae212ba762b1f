import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDevice } from "../../device/DeviceContext";
import type { MapCircle } from "../../device/MapViewProps";
import { surroundingsOf } from "./mapFocus";

/** A still picture of a pin and its radius. Tiles can fail, so print the place beside it. */
export function PlaceMap({ lat, lng, radiusM }: MapCircle) {
  const { t } = useTranslation("activity");
  const { MapView } = useDevice();
  const focus = useMemo(
    () => surroundingsOf({ lat, lng, radiusM }),
    [lat, lng, radiusM],
  );
  if (!MapView) return null;

  return (
    <View className="h-36 bg-sunken">
      <MapView
        accessibilityLabel={t("pin.preview")}
        interactive={false}
        focus={focus}
        circle={{ lat, lng, radiusM }}
        pins={[{ id: "place", label: t("pin.title"), lat, lng }]}
      />
    </View>
  );
}
