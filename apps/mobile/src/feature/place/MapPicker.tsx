import { writeCoordinates } from "@lednacek/domain/coordinates";
import type { Point } from "@lednacek/domain/distance";
import X from "lucide-react-native/icons/x";
import { type ComponentType, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { ScreenFrame } from "../../components/ScreenFrame";
import { ScreenModal } from "../../components/ScreenModal";
import { Text } from "../../components/Text";
import type { MapViewProps } from "../../device/MapViewProps";
import { boundsAround } from "../../device/mapBounds";
import { MyLocationButton } from "./MyLocationButton";
import { closerLookAt, surroundingsOf, WHOLE_COUNTRY } from "./mapFocus";

type MapPickerProps = {
  MapView: ComponentType<MapViewProps>;
  start: Point | null;
  radiusM: number;
  onPick: (pin: Point) => void;
  onClose: () => void;
};

/** Covers the form, so that dragging the map never fights with scrolling. */
export function MapPicker({
  MapView,
  start,
  radiusM,
  onPick,
  onClose,
}: MapPickerProps) {
  const { t } = useTranslation(["activity", "common"]);
  const [pin, setPin] = useState(start);
  const [focus, setFocus] = useState(
    start ? surroundingsOf({ ...start, radiusM }) : WHOLE_COUNTRY,
  );
  const [view, setView] = useState(boundsAround(focus));

  function tapAt(point: Point): void {
    setPin(point);
    const closerLook = closerLookAt({ ...point, radiusM }, view);
    if (closerLook) setFocus(closerLook);
  }

  function moveTo(point: Point): void {
    setPin(point);
    setFocus(surroundingsOf({ ...point, radiusM }));
  }

  return (
    <ScreenModal animationType="slide" onRequestClose={onClose}>
      <ScreenFrame
        headerless
        footer={
          <>
            <Text
              variant="caption"
              tone="muted"
              aria-live="polite"
              className="text-center"
            >
              {pin
                ? t("pin.moveHint", { coordinates: writeCoordinates(pin) })
                : t("pin.tapHint")}
            </Text>
            <Button
              label={t("pin.use")}
              disabled={!pin}
              onPress={() => pin && onPick(pin)}
            />
          </>
        }
      >
        <View className="flex-row items-center py-1 pl-4 pr-1">
          <Text role="heading" variant="heading" className="flex-1">
            {t("pin.title")}
          </Text>
          <IconButton icon={X} label={t("common:close")} onPress={onClose} />
        </View>
        <View className="flex-1 bg-sunken">
          <MapView
            accessibilityLabel={t("pin.map")}
            focus={focus}
            pins={pin ? [{ id: "place", label: t("pin.title"), ...pin }] : []}
            circle={pin ? { ...pin, radiusM } : undefined}
            onPress={tapAt}
            onRegionChange={setView}
          />
          <MyLocationButton
            onFound={moveTo}
            className="absolute right-4 top-3"
          />
        </View>
      </ScreenFrame>
    </ScreenModal>
  );
}
