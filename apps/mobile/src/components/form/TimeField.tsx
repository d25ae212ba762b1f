import { formatTime } from "@lednacek/i18n/formatDate";
import Clock from "lucide-react-native/icons/clock";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDevice } from "../../device/DeviceContext";
import { Field } from "./Field";
import type { FieldProps } from "./form";
import { PickerBox } from "./PickerBox";

const OPENS_AT = "09:00";

export function TimeField<Values extends FieldValues, Output>({
  form,
  name,
  ...layout
}: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const { field, fieldState } = useController({ control: form.control, name });

  async function pick(): Promise<void> {
    const time = await dialogs.pickTime({
      title: layout.label,
      value: field.value || OPENS_AT,
    });
    if (time) field.onChange(time);
  }

  return (
    <Field {...layout} error={fieldState.error?.message}>
      <PickerBox
        label={layout.label}
        icon={Clock}
        text={field.value ? formatTime(field.value) : undefined}
        placeholder={t("form.pickTime")}
        invalid={fieldState.invalid}
        onPress={pick}
      />
    </Field>
  );
}
