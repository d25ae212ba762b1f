import { ActivityIndicator, Pressable } from "react-native";

import { useOnline } from "../api/useOnline";
import { useColors } from "../theme/useColors";
import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";

const sizes = {
  small: { box: "min-h-12", text: "label", icon: 18 },
  regular: {
    box: "min-h-[52px] rounded-control px-4",
    text: "strong",
    icon: 20,
  },
  pill: { box: "min-h-14 rounded-full px-6", text: "strong", icon: 22 },
  large: { box: "min-h-[72px] rounded-card px-4", text: "heading", icon: 26 },
} as const;

const variants = {
  primary: { fill: "bg-brand", tone: "onBrand", size: sizes.regular },
  secondary: {
    fill: "border border-line bg-surface",
    tone: "ink",
    size: sizes.regular,
  },
  quiet: { fill: "", tone: "brand", size: sizes.regular },
  link: { fill: "", tone: "brand", size: sizes.small },
  danger: {
    fill: "border border-danger bg-surface",
    tone: "danger",
    size: sizes.regular,
  },
  floating: { fill: "bg-brand", tone: "onBrand", size: sizes.pill },
  checkIn: { fill: "bg-accent", tone: "onAccent", size: sizes.large },
  onDeep: { fill: "bg-on-deep", tone: "deep", size: sizes.regular },
  quietOnDeep: { fill: "", tone: "onDeep", size: sizes.regular },
} as const;

// Faded orange turns to mud on the check-in card's teal.
const unavailableCheckIn = {
  fill: "bg-ink",
  tone: "background",
  size: sizes.large,
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: Glyph;
  loading?: boolean;
  disabled?: boolean;
  /** The press needs the server, so the button is disabled offline. */
  saves?: boolean;
  /** For a screen reader, where the label alone would be ambiguous. */
  spokenLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  loading = false,
  disabled = false,
  saves = false,
  spokenLabel = label,
  className = "",
}: ButtonProps) {
  const colors = useColors();
  const isOnline = useOnline();
  const isUnavailable = disabled || (saves && !isOnline);
  const { fill, tone, size } =
    variant === "checkIn" && isUnavailable
      ? unavailableCheckIn
      : variants[variant];

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={loading}
      disabled={isUnavailable || loading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${size.box} ${fill} ${isUnavailable ? "opacity-40" : ""} ${className}`}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !loading && <Icon icon={icon} tone={tone} size={size.icon} />}
      <Text variant={size.text} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
