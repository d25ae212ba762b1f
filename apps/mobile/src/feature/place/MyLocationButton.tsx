import type { Point } from "@lednacek/domain/distance";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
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
  const { locate, isLocating } = useMyLocation(onFound);

  return (
    <Button
      variant="secondary"
      icon={LocateFixed}
      label={t("pin.myLocation")}
      loading={isLocating}
      onPress={locate}
      className={className}
    />
  );
}
