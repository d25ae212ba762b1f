import {
  readCoordinates,
  writeCoordinates,
} from "@lednacek/domain/coordinates";
import type { Point } from "@lednacek/domain/distance";
import MapPinned from "lucide-react-native/icons/map-pinned";
import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import type { FieldProps } from "../../components/form/form";
import { TextField } from "../../components/form/TextField";
import { useDevice } from "../../device/DeviceContext";
import { MapPicker } from "./MapPicker";
import { MyLocationButton } from "./MyLocationButton";
import { PlaceMap } from "./PlaceMap";

type PinFieldProps<Values extends FieldValues, Output> = Pick<
  FieldProps<Values, Output>,
  "form" | "name"
> & { radiusM: number };

/** Sets a pin on the map, from the phone's position or by typing. Its value is text for `pinSchema`. */
export function PinField<Values extends FieldValues, Output>({
  form,
  name,
  radiusM,
}: PinFieldProps<Values, Output>) {
  const { t } = useTranslation("activity");
  const { MapView } = useDevice();
  const { field } = useController({ control: form.control, name });
  const [isPicking, setIsPicking] = useState(false);
  const pin = readCoordinates(field.value);

  function openMap(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function setPin(point: Point): void {
    field.onChange(writeCoordinates(point));
    setIsPicking(false);
  }

  return (
    <View className="gap-3">
      {MapView && pin && (
        <Card variant="flush" onPress={openMap}>
          <PlaceMap {...pin} radiusM={radiusM} />
        </Card>
      )}
      <View className="flex-row flex-wrap gap-2">
        {MapView && (
          <Button
            variant="secondary"
            icon={MapPinned}
            label={t("pin.pickOnMap")}
            onPress={openMap}
            className="grow"
          />
        )}
        <MyLocationButton onFound={setPin} className="grow" />
      </View>
      <TextField
        form={form}
        name={name}
        label={t("pin.label")}
        hint={t("pin.hint")}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
      />
      {MapView && isPicking && (
        <MapPicker
          MapView={MapView}
          start={pin}
          radiusM={radiusM}
          onPick={setPin}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
