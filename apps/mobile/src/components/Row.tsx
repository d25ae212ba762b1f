import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";

type RowProps = {
  title: string;
  /** Shortens a longer title, where the next screen shows it whole. */
  titleLines?: number;
  subtitle?: string | null;
  value?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Takes the place of a pressable row's chevron. `null` leaves the place empty. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

// Past this, a value beside the title would break the title's words.
const LARGEST_SCALE_FOR_ONE_LINE = 1.3;

export const ROW_LAYOUT = "min-h-[52px] flex-row items-center gap-3 px-4 py-3";

export function Row({ onPress, disabled, ...content }: RowProps) {
  if (!onPress) {
    return (
      <View className={ROW_LAYOUT}>
        <RowContent {...content} />
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`${ROW_LAYOUT} active:bg-sunken ${disabled ? "opacity-40" : ""}`}
    >
      <RowContent {...content} />
      {content.trailing === undefined && (
        <Icon icon={ChevronRight} tone="muted" />
      )}
    </Pressable>
  );
}

export function RowContent({
  title,
  titleLines,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  danger,
}: Omit<RowProps, "onPress" | "disabled">) {
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale > LARGEST_SCALE_FOR_ONE_LINE;

  return (
    <>
      {icon && <Icon icon={icon} tone={danger ? "danger" : "muted"} />}
      {leading}
      <View className="flex-1">
        <Text
          variant={subtitle || leading ? "strong" : "body"}
          tone={danger ? "danger" : "ink"}
          numberOfLines={titleLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {value && isStacked ? <Text variant="strong">{value}</Text> : null}
      </View>
      {value && !isStacked ? (
        <Text variant="strong" className="max-w-[55%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
}
