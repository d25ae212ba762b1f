import { Keyboard, Pressable } from "react-native";

import { type Glyph, Icon } from "../Icon";
import { Text } from "../Text";

type PickerBoxProps = {
  label: string;
  icon: Glyph;
  text: string | undefined;
  placeholder: string;
  invalid?: boolean;
  onPress: () => void;
};

/** Looks like a text box, and opens a picker or a menu. */
export function PickerBox({
  label,
  icon,
  text,
  placeholder,
  invalid,
  onPress,
}: PickerBoxProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text || placeholder}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={`min-h-[52px] flex-row items-center gap-2 rounded-control border bg-surface px-3 py-2 active:bg-sunken ${invalid ? "border-danger" : "border-field-line"}`}
    >
      <Icon icon={icon} tone="muted" />
      <Text tone={text ? "ink" : "muted"} className="flex-1">
        {text || placeholder}
      </Text>
    </Pressable>
  );
}
