import { type FieldValues, useController } from "react-hook-form";

import type { Option } from "../choice";
import { RadioList } from "../RadioList";
import { Segmented } from "../Segmented";
import { Field } from "./Field";
import type { FieldProps } from "./form";

const controls = { segmented: Segmented, list: RadioList };

type ChoiceFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output
> & {
  options: readonly Option<unknown>[];
  variant?: keyof typeof controls;
};

export function ChoiceField<Values extends FieldValues, Output>({
  form,
  name,
  options,
  variant = "segmented",
  ...layout
}: ChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const Control = controls[variant];

  return (
    <Field {...layout} error={fieldState.error?.message}>
      <Control
        label={layout.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
