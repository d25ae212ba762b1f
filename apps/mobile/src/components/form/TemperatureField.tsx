import Diff from "lucide-react-native/icons/diff";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../Icon";
import { TextField, type TextFieldProps } from "./TextField";

const MINUS_SIGN = /^\s*[-−–]/;

function withOtherSign(typed: string): string {
  return MINUS_SIGN.test(typed)
    ? typed.replace(MINUS_SIGN, "")
    : typed.replace(/^\s*\+?/, "−");
}

/** It has a sign key of its own, because the phones' number pads have no minus. */
export function TemperatureField<Values extends FieldValues, Output>({
  onEdit,
  ...props
}: TextFieldProps<Values, Output> & { onEdit?: () => void }) {
  const { t } = useTranslation();
  const { form, name, label } = props;
  const { field } = useController({ control: form.control, name });

  function edit(text: string): void {
    field.onChange(text);
    onEdit?.();
  }

  function changeSign(): void {
    const typed = String(field.value ?? "");
    edit(withOtherSign(typed));
    if (typed === "") form.setFocus(name);
  }

  return (
    <TextField
      unit={t("unit.celsius")}
      inputMode="decimal"
      onChangeText={edit}
      leading={
        <Pressable
          role="button"
          aria-label={t("form.changeSign", { field: label })}
          onPress={changeSign}
          className="z-10 -mr-2 h-12 w-12 p-1.5 active:opacity-70"
        >
          <View className="flex-1 items-center justify-center rounded-lg bg-brand-soft">
            <Icon icon={Diff} tone="brand" size={18} />
          </View>
        </Pressable>
      }
      {...props}
    />
  );
}
