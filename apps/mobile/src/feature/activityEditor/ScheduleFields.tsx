import { shiftDate } from "@lednacek/domain/calendarDate";
import { MAX_SEASON_YEARS, MAX_WEEKLY_RULES } from "@lednacek/domain/season";
import Plus from "lucide-react-native/icons/plus";
import { useEffect } from "react";
import { useFieldArray, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { DateField } from "../../components/form/DateField";
import { FieldPair } from "../../components/form/FieldPair";
import { RuleCard } from "./RuleCard";
import { useScheduleForm } from "./useScheduleForm";

export function ScheduleFields() {
  const { t } = useTranslation("activity");
  const form = useScheduleForm();
  const { control, watch, trigger } = form;
  const { isSubmitted } = useFormState({ control });
  const { fields, append, remove } = useFieldArray({ control, name: "rules" });
  const start = useWatch({ control, name: "seasonStart" });

  // A clash is pointed out at one field, but changing the other puts it right too.
  useEffect(() => {
    if (isSubmitted)
      return watch(() => trigger(["seasonEnd", "rules"])).unsubscribe;
  }, [isSubmitted, watch, trigger]);

  /** Groups tend to keep their hour, so a new rule is the last one on the next day. */
  function addRule(): void {
    const last = form.getValues(`rules.${fields.length - 1}`);
    const weekday = (Number(last.weekday) % 7) + 1;
    append({ ...last, weekday }, { shouldFocus: false });
  }

  return (
    <>
      <FieldPair>
        <DateField form={form} name="seasonStart" label={t("schedule.start")} />
        <DateField
          form={form}
          name="seasonEnd"
          label={t("schedule.end")}
          min={start}
          max={shiftDate(start, MAX_SEASON_YEARS, "year")}
        />
      </FieldPair>
      {fields.map((rule, index) => (
        <RuleCard
          key={rule.id}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_WEEKLY_RULES && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t("schedule.add")}
          onPress={addRule}
        />
      )}
    </>
  );
}
