import { View } from "react-native";

import { type Glyph, Icon } from "./Icon";
import { type SoftTone, softTones } from "./softTones";
import { Text } from "./Text";

type BadgeProps = { label: string; tone?: SoftTone; icon?: Glyph };

export function Badge({ label, tone = "brand", icon }: BadgeProps) {
  const { fill, ink } = softTones[tone];

  return (
    <View
      className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 ${fill}`}
    >
      {icon && <Icon icon={icon} tone={ink} size={14} />}
      <Text
        variant="label"
        tone={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
