import type { Point } from "@lednacek/domain/distance";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, {
  Circle,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
} from "react-native-maps";

import { useColors } from "../../theme/useColors";
import type { MapViewProps } from "../MapViewProps";
import { boundsOf, regionAround } from "./mapRegion";

const FILL_ALPHA = "26";

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function GoogleMap({
  accessibilityLabel,
  focus,
  pins,
  selectedPinId,
  circle,
  interactive = true,
  onPress,
  onPinPress,
  onRegionChange,
}: MapViewProps) {
  const colors = useColors();
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const shownFocus = useRef(focus);

  // The first focus is left to `initialRegion`: Android's map can be ready before it has a size,
  // and moving it then crashes the app.
  useEffect(() => {
    if (!isReady || focus === shownFocus.current) return;
    shownFocus.current = focus;
    map.current?.animateToRegion(regionAround(focus));
  }, [isReady, focus]);

  function becomeReady() {
    // Android says so again on each return to the screen, wherever the map has been moved.
    if (isReady) return;
    setIsReady(true);
    onRegionChange?.(boundsOf(regionAround(focus)));
  }

  function pressAt({ latitude, longitude }: LatLng) {
    onPress?.({ lat: latitude, lng: longitude });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={interactive ? "auto" : "none"}
      accessible={!interactive}
      aria-label={accessibilityLabel}
    >
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialRegion={regionAround(focus)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={becomeReady}
        onRegionChangeComplete={(region) => onRegionChange?.(boundsOf(region))}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== "marker-press")
            pressAt(nativeEvent.coordinate);
        }}
        // A tap on a named beach or park is not reported as a press.
        onPoiClick={({ nativeEvent }) => pressAt(nativeEvent.coordinate)}
      >
        {circle && (
          <Circle
            center={toLatLng(circle)}
            radius={circle.radiusM}
            strokeWidth={2}
            strokeColor={colors.brand}
            fillColor={colors.brand + FILL_ALPHA}
          />
        )}
        {pins.map((pin) => (
          <Marker
            key={pin.id}
            coordinate={toLatLng(pin)}
            accessibilityLabel={pin.label}
            pinColor={pin.id === selectedPinId ? colors.accent : colors.brand}
            onPress={() => onPinPress?.(pin.id)}
          />
        ))}
      </MapView>
    </View>
  );
}
