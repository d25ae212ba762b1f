import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

/** `Values` is what the user types, and `Output` what the schema makes of it. */
export type Form<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  unknown,
  Output
>;

export type FieldProps<Values extends FieldValues, Output> = {
  form: Form<Values, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
};
