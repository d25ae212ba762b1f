import type { ReactNode } from "react";
import { View } from "react-native";

import { type Glyph, Icon } from "./Icon";

/** A few lines in a card, with an icon beside the first. */
export function Fact({ icon, children }: { icon: Glyph; children: ReactNode }) {
  return (
    <View className="flex-row gap-3">
      <View className="pt-0.5">
        <Icon icon={icon} tone="brand" />
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}
