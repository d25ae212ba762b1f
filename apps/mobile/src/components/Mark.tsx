import { darkColors, lightColors } from "@lednacek/brand/colors";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

const { background: white, accent, deep } = lightColors;

/** The kingfisher of mark.svg, the same in light and dark. */
export function Mark({ size }: { size: number }) {
  return (
    <View
      aria-hidden
      className="bg-deep"
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Svg width={size} height={size} viewBox="0 0 512 512">
        <Path d="M318 150 452 186 320 206Z" fill={white} />
        <Path d="M324 200c18 70-22 140-104 150l-30-4 50-140Z" fill={accent} />
        <Path
          d="M246 104c48 0 82 36 82 80 0 8-1 14-3 20-26 0-46 4-60 14 2 62-34 110-84 128l-66 36 24-66c4-44 14-82 30-108-12-56 24-104 77-104Z"
          fill={darkColors.brand}
        />
        <Path
          d="M196 186c20-4 40 2 52 16-12 16-34 22-54 16-5-10-4-22 2-32Z"
          fill={white}
        />
        <Circle cx={282} cy={162} r={11} fill={deep} />
        <Path
          d="M96 424c27-20 53-20 80 0s53 20 80 0 53-20 80 0 53 20 80 0"
          fill="none"
          stroke={white}
          strokeWidth={16}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
