import type { ReactNode } from "react";
import { View } from "react-native";

import type { Glyph } from "./Icon";
import { IconTile } from "./IconTile";
import type { SoftTone } from "./softTones";
import { Text } from "./Text";

type EmptyStateProps = {
  icon: Glyph;
  title: string;
  text: string;
  tone?: SoftTone;
  /** Leaves room on a small phone for what follows it. */
  compact?: boolean;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  text,
  tone,
  compact,
  children,
}: EmptyStateProps) {
  return (
    <View
      className={`grow items-center justify-center gap-2 ${compact ? "py-2" : "px-4 py-10"}`}
    >
      <IconTile icon={icon} tone={tone} large />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-80 text-center">
        {text}
      </Text>
      {children && (
        <View className="mt-4 w-full max-w-80 gap-3">{children}</View>
      )}
    </View>
  );
}
