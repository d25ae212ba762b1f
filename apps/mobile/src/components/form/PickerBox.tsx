import { Keyboard, Pressable } from "react-native";

import { useIsNarrow } from "../../theme/useIsNarrow";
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
  // A whole date has to fit half of a small phone.
  const spacing = useIsNarrow() ? "gap-1 px-2" : "gap-2 px-3";

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text || placeholder}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={`min-h-[52px] flex-row items-center rounded-control border bg-surface py-2 active:bg-sunken ${spacing} ${invalid ? "border-danger" : "border-field-line"}`}
    >
      <Icon icon={icon} tone="muted" />
      <Text tone={text ? "ink" : "muted"} className="flex-1">
        {text || placeholder}
      </Text>
    </Pressable>
  );
}
