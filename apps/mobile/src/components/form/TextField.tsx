import { formatNumber } from "@lednacek/i18n/formatNumber";
import {
  type FieldPath,
  type FieldValues,
  useController,
} from "react-hook-form";

import { Field } from "./Field";
import type { FieldProps } from "./form";
import { Input, type InputProps } from "./Input";

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output
> &
  Omit<InputProps, "ref" | "value" | "invalid"> & {
    /** Counts characters against this limit. A longer paste is kept, for the schema to refuse. */
    counter?: number;
    /** The field that the return key moves to. */
    next?: FieldPath<Values>;
  };

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  counter,
  next,
  ...input
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const text = String(field.value ?? "");
  const error = fieldState.error?.message;

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      counter={
        counter
          ? `${formatNumber(text.length)}/${formatNumber(counter)}`
          : undefined
      }
    >
      <Input
        ref={field.ref}
        label={label}
        accessibilityHint={error ?? hint}
        value={text}
        invalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...(next && {
          returnKeyType: "next",
          submitBehavior: "submit",
          onSubmitEditing: () => form.setFocus(next),
        })}
        {...input}
      />
    </Field>
  );
}
