import { View } from "react-native";

import { Mark } from "../../../components/Mark";
import { cardColors } from "./cardColors";
import { points } from "./cardMetrics";

const RIPPLE_SIZES = [200, 290, 400, 530];
const POOL_SIZE = 136;

function circle(size: number) {
  return {
    width: points(size),
    height: points(size),
    borderRadius: points(size / 2),
  };
}

/** The kingfisher among rings on the water, for an image with no chart and no photo. */
export function Ripples() {
  return (
    <View className="flex-1 items-center justify-center">
      {RIPPLE_SIZES.map((size) => (
        <View
          key={size}
          className="absolute"
          style={{
            ...circle(size),
            backgroundColor: cardColors.brand,
            opacity: 0.06,
          }}
        />
      ))}
      <View
        className="items-center justify-center"
        style={{ ...circle(POOL_SIZE), backgroundColor: cardColors.deep }}
      >
        <Mark size={points(POOL_SIZE * 0.8)} />
      </View>
    </View>
  );
}
