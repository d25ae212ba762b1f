// biome-ignore-all lint/correctness/noReactNativeRawText: this is HTML, for the browser only.
import type { PixelSize } from "@lednacek/mobile/src/device/Device";
import type { MapViewProps } from "@lednacek/mobile/src/device/MapViewProps";
import { useEffect, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { changeWhereabouts } from "./browserLocation";
import { MapDrawing } from "./MapDrawing";
import { useBrowserMap } from "./useBrowserMap";

export function BrowserMap(props: MapViewProps) {
  const [size, setSize] = useState<PixelSize | null>(null);
  const { lat, lng } = props.circle ?? {};

  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    changeWhereabouts({ pin: { lat, lng } });
  }, [lat, lng]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen under another one measures as empty.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      aria-label={props.accessibilityLabel}
      onLayout={measure}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function SizedMap(props: MapViewProps & { size: PixelSize }) {
  const { pins, circle, selectedPinId, onPinPress, interactive = true } = props;
  const { projection, zoom, pointerHandlers } = useBrowserMap(
    props,
    props.size,
  );
  // A still map can lie inside a button, where HTML allows no other.
  const Pin = onPinPress ? "button" : "span";

  return (
    <div className="device-cover device-map" inert={!interactive}>
      <MapDrawing projection={projection} circle={circle} />
      <div className="device-cover device-map-surface" {...pointerHandlers} />
      {pins.map((pin) => (
        <Pin
          key={pin.id}
          className="device-pin"
          style={{
            left: projection.toPixel(pin).x,
            top: projection.toPixel(pin).y,
          }}
          aria-label={pin.label}
          aria-pressed={pin.id === selectedPinId}
          inert={!onPinPress}
          onClick={() => onPinPress?.(pin.id)}
        />
      ))}
      {interactive && (
        <div className="device-zoom">
          <button type="button" aria-label="Přiblížit" onClick={() => zoom(2)}>
            +
          </button>
          <button type="button" aria-label="Oddálit" onClick={() => zoom(0.5)}>
            −
          </button>
        </div>
      )}
    </div>
  );
}
