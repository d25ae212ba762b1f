import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Field } from "../../../components/form/Field";
import { Input } from "../../../components/form/Input";
import type { EntryForm } from "./useEntryEditor";

export function DurationField({ form }: { form: EntryForm }) {
  const { t } = useTranslation("diary");
  const { minutes, seconds } = form.formState.errors;

  return (
    <Field label={t("field.durationSec")} error={(minutes ?? seconds)?.message}>
      <View className="flex-row gap-2">
        <DurationPart form={form} name="minutes" next="seconds" />
        <DurationPart form={form} name="seconds" next="distanceM" />
      </View>
    </Field>
  );
}

type DurationPartProps = {
  form: EntryForm;
  name: "minutes" | "seconds";
  next: "seconds" | "distanceM";
};

function DurationPart({ form, name, next }: DurationPartProps) {
  const { t } = useTranslation(["diary", "common"]);
  const { field, fieldState } = useController({
    control: form.control,
    name,
    // The error of too long a time stands on the minutes, whichever part mends it.
    rules: { deps: "minutes" },
  });

  return (
    <View className={name === "minutes" ? "flex-[4]" : "flex-[3]"}>
      <Input
        ref={field.ref}
        label={t(`field.${name}`)}
        unit={t(`common:unit.${name}`)}
        value={String(field.value)}
        invalid={fieldState.invalid}
        inputMode="numeric"
        selectTextOnFocus
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={() => form.setFocus(next)}
      />
    </View>
  );
}
