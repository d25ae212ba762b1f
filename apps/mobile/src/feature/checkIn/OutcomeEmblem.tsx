import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Footprints from "lucide-react-native/icons/footprints";
import Locate from "lucide-react-native/icons/locate";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Satellite from "lucide-react-native/icons/satellite";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { ActivityIndicator, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { Icon } from "../../components/Icon";
import { useColors } from "../../theme/useColors";
import { useIsNarrow } from "../../theme/useIsNarrow";
import { isSuccess, type Outcome } from "./useCheckIn";

const icons = {
  confirmed: Check,
  alreadyConfirmed: CheckCheck,
  tooFar: Footprints,
  noSessionNow: CalendarClock,
  denied: MapPinOff,
  approximate: Locate,
  servicesOff: LocateOff,
  timedOut: Satellite,
  offline: WifiOff,
  failed: CloudOff,
};

const SUCCESS = {
  centre: "h-[120px] w-[120px] bg-accent",
  wideRing: "p-6",
  narrowRing: "p-3",
};

// A setback's advice needs the room more than the rings do.
const SETBACK = {
  centre: "h-24 w-24 bg-on-deep/10",
  wideRing: "p-4",
  narrowRing: "p-0",
};

/** An icon in rings, as on water. */
export function OutcomeEmblem({ outcome }: { outcome: Outcome }) {
  const colors = useColors();
  const succeeded = isSuccess(outcome);
  const { centre, wideRing, narrowRing } = succeeded ? SUCCESS : SETBACK;
  const ring = `rounded-full ${useIsNarrow() ? narrowRing : wideRing}`;

  return (
    <Animated.View key={outcome} entering={ZoomIn.duration(220)}>
      <View aria-hidden className={`bg-on-deep/5 ${ring}`}>
        <View className={`bg-on-deep/10 ${ring}`}>
          <View
            className={`items-center justify-center rounded-full ${centre}`}
          >
            {outcome === "checking" ? (
              <ActivityIndicator size="large" color={colors.onDeep} />
            ) : (
              <Icon
                icon={icons[outcome]}
                tone={succeeded ? "onAccent" : "onDeep"}
                size={succeeded ? 64 : 44}
              />
            )}
          </View>
        </View>
      </View>
    </Animated.View>
  );
}
