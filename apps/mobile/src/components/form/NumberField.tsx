import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "./TextField";

type NumberFieldProps<Values extends FieldValues, Output> = TextFieldProps<
  Values,
  Output
> & { unit: "metres" | "minutes" };

export function NumberField<Values extends FieldValues, Output>({
  unit,
  ...props
}: NumberFieldProps<Values, Output>) {
  const { t } = useTranslation();

  return (
    <TextField
      unit={t(`unit.${unit}`)}
      inputMode="numeric"
      returnKeyType={props.next ? "next" : "done"}
      selectTextOnFocus
      {...props}
    />
  );
}
