import { Pressable, View } from "react-native";

import type { ChoiceProps } from "./choice";
import { Text } from "./Text";

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-control bg-sunken px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const fill = isSelected
          ? "border-line bg-surface"
          : "border-transparent";
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="shrink grow py-1 active:opacity-70"
          >
            <View
              className={`min-h-10 grow items-center justify-center rounded-lg border px-2 ${fill}`}
            >
              <Text
                variant="label"
                tone={isSelected ? "brand" : "muted"}
                maxFontSizeMultiplier={1.4}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
