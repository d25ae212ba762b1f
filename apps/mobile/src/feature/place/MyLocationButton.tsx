import type { Point } from "@lednacek/domain/distance";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/Button";
import { Note } from "../../components/Note";
import { useMyLocation } from "./useMyLocation";

type MyLocationButtonProps = {
  onFound: (point: Point) => void;
  className?: string;
};

export function MyLocationButton({
  onFound,
  className,
}: MyLocationButtonProps) {
  const { t } = useTranslation("activity");
  const { locate, isLocating, problem } = useMyLocation(onFound);

  return (
    <>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t("pin.myLocation")}
        loading={isLocating}
        onPress={locate}
        className={className}
      />
      {problem ? (
        <View role="alert" aria-live="polite" className="w-full">
          <Note tone="attention" icon={LocateOff} text={problem} />
        </View>
      ) : null}
    </>
  );
}
