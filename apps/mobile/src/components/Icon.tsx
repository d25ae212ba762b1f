import type { Colors } from "@lednacek/brand/colors";
import type Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { useColors } from "../theme/useColors";

/** Any Lucide icon. */
export type Glyph = typeof Check;

type IconProps = { icon: Glyph; tone?: keyof Colors; size?: number };

export function Icon({ icon: Drawing, tone = "ink", size = 20 }: IconProps) {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Drawing color={colors[tone]} size={size} />
    </View>
  );
}
