import { View } from "react-native";

import { Text } from "./Text";

function initialsOf(name: string): string {
  const [first, ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return [first, rest.at(-1)].join("").toUpperCase();
}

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
