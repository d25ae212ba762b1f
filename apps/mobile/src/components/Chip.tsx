import { Pressable } from "react-native";

import { useIsNarrow } from "../theme/useIsNarrow";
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
  const padding = useIsNarrow() ? "px-2.5" : "px-4";

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 max-w-64 flex-row items-center justify-center gap-1.5 rounded-full border active:opacity-70 ${padding} ${fill} ${disabled ? "opacity-40" : ""}`}
    >
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <Text variant="label" tone={tone} numberOfLines={2} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={16} />}
    </Pressable>
  );
}
