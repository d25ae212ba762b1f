import { Pressable, Switch, View } from "react-native";

import { useColors } from "../theme/useColors";
import { ROW_LAYOUT, RowContent } from "./Row";

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the target: the switch alone is too small for cold fingers. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...content
}: SwitchRowProps) {
  const colors = useColors();

  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={content.subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`${ROW_LAYOUT} active:bg-sunken ${disabled ? "opacity-40" : ""}`}
    >
      <RowContent {...content} />
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={value}
          trackColor={{ false: colors.fieldLine, true: colors.brand }}
          thumbColor={colors.onDeep}
        />
      </View>
    </Pressable>
  );
}
