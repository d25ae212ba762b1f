import { View } from "react-native";

import { type Glyph, Icon } from "./Icon";
import { type SoftTone, softTones } from "./softTones";

type IconTileProps = { icon: Glyph; tone?: SoftTone; large?: boolean };

export function IconTile({ icon, tone = "brand", large }: IconTileProps) {
  const { fill, ink } = softTones[tone];
  const box = large ? "h-20 w-20 rounded-hero" : "h-10 w-10 rounded-control";

  return (
    <View className={`items-center justify-center ${box} ${fill}`}>
      <Icon icon={icon} tone={ink} size={large ? 36 : 20} />
    </View>
  );
}
