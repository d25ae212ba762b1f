import { type FieldValues, useController } from "react-hook-form";

import { DateInput, type DateLimits } from "./DateInput";
import { Field } from "./Field";
import type { FieldProps } from "./form";

export function DateField<Values extends FieldValues, Output>({
  form,
  name,
  min,
  max,
  yearFirst,
  ...layout
}: FieldProps<Values, Output> & DateLimits & { yearFirst?: boolean }) {
  const { field, fieldState } = useController({ control: form.control, name });

  return (
    <Field {...layout} error={fieldState.error?.message}>
      <DateInput
        label={layout.label}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
        min={min}
        max={max}
        yearFirst={yearFirst}
      />
    </Field>
  );
}
