import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Pressable, View } from "react-native";

import type { ChoiceProps } from "./choice";
import { Icon } from "./Icon";
import { ROW_LAYOUT, RowContent } from "./Row";
import { RowGroup } from "./RowGroup";

/** For options that each need a line of explanation. */
export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            accessibilityHint={option.description}
            onPress={() => onChange(option.value)}
            className={`${ROW_LAYOUT} active:bg-sunken`}
          >
            <RowContent title={option.label} subtitle={option.description} />
            {option.value === value ? (
              <Icon icon={CircleCheck} tone="brand" size={24} />
            ) : (
              <Icon icon={Circle} tone="fieldLine" size={24} />
            )}
          </Pressable>
        ))}
      </RowGroup>
    </View>
  );
}
