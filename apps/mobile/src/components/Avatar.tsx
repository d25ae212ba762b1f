import { initialsOf } from "@lednacek/domain/memberName";
import { View } from "react-native";

import { Text } from "./Text";

export function Avatar({ name, large }: { name: string; large?: boolean }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-brand-soft ${large ? "h-16 w-16" : "h-10 w-10"}`}
    >
      <Text
        variant={large ? "figure" : "label"}
        weight="bold"
        tone="brand"
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
