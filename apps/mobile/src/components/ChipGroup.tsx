import { ScrollView, View } from "react-native";

import { Chip } from "./Chip";
import type { ChoiceProps } from "./choice";

type ChipGroupProps<Value> = ChoiceProps<Value> & {
  /** Keeps to one line that runs to the screen's edges, as filters do. */
  scrolls?: boolean;
};

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  scrolls,
}: ChipGroupProps<Value>) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${scrolls ? "px-4" : "flex-wrap"}`}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
