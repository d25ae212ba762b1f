import { Pressable } from "react-native";

import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";

type ChipProps = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: "checkbox" | "radio" | "button";
  icon?: Glyph;
  trailingIcon?: Glyph;
  disabled?: boolean;
};

export function Chip({
  label,
  onPress,
  selected,
  role = "checkbox",
  icon,
  trailingIcon,
  disabled,
}: ChipProps) {
  const tone = selected ? "onBrand" : "ink";
  const fill = selected ? "border-brand bg-brand" : "border-line bg-surface";

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 max-w-64 flex-row items-center justify-center gap-1.5 rounded-full border px-4 active:opacity-70 ${fill} ${disabled ? "opacity-40" : ""}`}
    >
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={16} />}
    </Pressable>
  );
}
