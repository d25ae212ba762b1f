import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Field } from "../../../components/form/Field";
import { Icon } from "../../../components/Icon";
import { useDevice } from "../../../device/DeviceContext";
import { feelings } from "../feelings";
import type { EntryForm } from "./useEntryEditor";

type FeelingFieldProps = { form: EntryForm; name: "feelBefore" | "feelAfter" };

/** One tap picks a feeling, and a second tap takes it back. */
export function FeelingField({ form, name }: FeelingFieldProps) {
  const { t } = useTranslation("diary");
  const { haptics } = useDevice();
  const { field } = useController({ control: form.control, name });
  const label = t(`field.${name}`);
  const chosen = feelings.find((feeling) => feeling.value === field.value);

  function toggle(value: number): void {
    haptics.selection();
    field.onChange(value === field.value ? null : value);
  }

  return (
    <Field label={label} counter={chosen?.name}>
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {feelings.map((feeling) => (
          <Pressable
            key={feeling.value}
            role="radio"
            aria-label={t("editor.feelingOption", {
              field: label,
              feeling: feeling.name,
              value: feeling.value,
            })}
            aria-checked={feeling === chosen}
            onPress={() => toggle(feeling.value)}
            className={`h-[52px] flex-1 items-center justify-center rounded-control border active:opacity-70 ${feeling === chosen ? "border-brand bg-brand" : "border-line bg-surface"}`}
          >
            <Icon
              icon={feeling.icon}
              tone={feeling === chosen ? "onBrand" : "ink"}
              size={26}
            />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
