import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";

import { Card } from "../Card";
import { SwitchRow } from "../SwitchRow";
import { FieldError } from "./Field";
import type { FieldProps } from "./form";

export function SwitchField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });

  return (
    <View className="gap-1.5">
      <Card variant="flush">
        <SwitchRow
          title={label}
          subtitle={hint}
          value={field.value}
          onChange={field.onChange}
        />
      </Card>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
