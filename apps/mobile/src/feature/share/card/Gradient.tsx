import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

type GradientStop = { offset: number; color: string; opacity?: number };

/** Fills its parent, from top to bottom. */
export function Gradient({ stops }: { stops: GradientStop[] }) {
  const id = useId();

  return (
    <View className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
            {stops.map(({ offset, color, opacity = 1 }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
