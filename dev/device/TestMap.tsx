import type { MapViewProps } from "@lednacek/mobile/src/device/MapViewProps";
import { boundsAround } from "@lednacek/mobile/src/device/mapBounds";
import { useEffect, useEffectEvent } from "react";
import { Pressable, View } from "react-native";

/**
 * Each pin is a button named by its label. Find the map itself by its label, then
 * `fireEvent(map, "press", point)` or `fireEvent(map, "regionChange", bounds)`.
 */
export function TestMap({
  accessibilityLabel,
  focus,
  pins,
  selectedPinId,
  onPinPress,
  onRegionChange,
}: MapViewProps) {
  const reportRegion = useEffectEvent((area: MapViewProps["focus"]) =>
    onRegionChange?.(boundsAround(area)),
  );
  useEffect(() => {
    reportRegion(focus);
  }, [focus]);

  return (
    <View aria-label={accessibilityLabel}>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.label}
          aria-selected={pin.id === selectedPinId}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </View>
  );
}
