import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";

import { useColors } from "../../theme/useColors";
import { type Glyph, Icon } from "../Icon";
import { Text } from "../Text";

export type InputProps = Omit<TextInputProps, "className"> & {
  label: string;
  ref?: Ref<TextInput>;
  invalid?: boolean;
  icon?: Glyph;
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

function borderOf(invalid: boolean, isFocused: boolean): string {
  if (invalid) return "border-danger";
  return isFocused ? "border-brand" : "border-field-line";
}

/** A text box with no form and no visible label, such as a search box. */
export function Input({
  label,
  invalid = false,
  icon,
  unit,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  // The padding gives way to the thicker border, so that the text does not move.
  const outline = isFocused ? "border-2" : "border p-px";

  return (
    <View
      className={`flex-row items-center rounded-control bg-surface ${outline} ${borderOf(invalid, isFocused)}`}
    >
      {icon && (
        <View className="pl-3">
          <Icon icon={icon} tone="muted" />
        </View>
      )}
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? "top" : "center"}
        // iOS puts this key above its number pads, and would name it in English.
        inputAccessoryViewButtonLabel={t(
          props.returnKeyType === "next" ? "form.next" : "done",
        )}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        // No line height here: iOS would push a single line off centre.
        className={`min-w-0 flex-1 p-3 font-regular text-[16px] text-ink ${props.multiline ? "min-h-28" : "min-h-12"}`}
        {...props}
      />
      {unit ? (
        <Text variant="caption" tone="muted" className="pr-3">
          {unit}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}
