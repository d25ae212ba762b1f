import type { Colors } from "@lednacek/brand/colors";
import { Pressable } from "react-native";

import { useOnline } from "../api/useOnline";
import type { ButtonProps } from "./Button";
import { type Glyph, Icon } from "./Icon";

type IconButtonProps = Pick<
  ButtonProps,
  "label" | "onPress" | "disabled" | "saves" | "className"
> & {
  icon: Glyph;
  tone?: keyof Colors;
};

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  disabled = false,
  saves = false,
  className = "",
}: IconButtonProps) {
  const isOnline = useOnline();
  const isUnavailable = disabled || (saves && !isOnline);

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isUnavailable}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center active:opacity-50 ${isUnavailable ? "opacity-40" : ""} ${className}`}
    >
      <Icon icon={icon} tone={tone} size={24} />
    </Pressable>
  );
}
