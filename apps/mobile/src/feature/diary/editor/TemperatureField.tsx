import Diff from "lucide-react-native/icons/diff";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { TextField } from "../../../components/form/TextField";
import { Icon } from "../../../components/Icon";
import type { EntryForm } from "./useEntryEditor";

type TemperatureFieldProps = {
  form: EntryForm;
  name: "waterC" | "airC";
  next: "airC" | "minutes";
  onEdit?: () => void;
};

const MINUS_SIGN = /^\s*[-−–]/;

function withOtherSign(typed: string): string {
  return MINUS_SIGN.test(typed)
    ? typed.replace(MINUS_SIGN, "")
    : typed.replace(/^\s*\+?/, "−");
}

/** It has a sign key of its own, because the phones' number pads have no minus. */
export function TemperatureField({ onEdit, ...field }: TemperatureFieldProps) {
  const { t } = useTranslation("diary");
  const { form, name } = field;
  const label = t(`field.${name}`);

  function edit(text: string): void {
    form.setValue(name, text, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
    onEdit?.();
  }

  function changeSign(): void {
    const typed = String(form.getValues(name));
    edit(withOtherSign(typed));
    if (typed === "") form.setFocus(name);
  }

  return (
    <TextField
      {...field}
      label={label}
      unit={t("unit.celsius")}
      inputMode="decimal"
      onChangeText={edit}
      className="flex-1"
      leading={
        <Pressable
          role="button"
          aria-label={t("editor.sign", { field: label })}
          onPress={changeSign}
          className="z-10 -mr-2 h-12 w-12 p-1.5 active:opacity-70"
        >
          <View className="flex-1 items-center justify-center rounded-lg bg-brand-soft">
            <Icon icon={Diff} tone="brand" size={18} />
          </View>
        </Pressable>
      }
    />
  );
}
