import type { DateRange } from "@lednacek/domain/calendarDate";
import type { Activity } from "@lednacek/types/activity";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "../../components/form/ChoiceField";
import { DateField } from "../../components/form/DateField";
import { FieldPair } from "../../components/form/FieldPair";
import { NumberField } from "../../components/form/NumberField";
import { SubmitButton } from "../../components/form/SubmitButton";
import { TextField } from "../../components/form/TextField";
import { TimeField } from "../../components/form/TimeField";
import { Note } from "../../components/Note";
import { Screen } from "../../components/Screen";
import { PinField } from "../place/PinField";
import { useNewSessionForm } from "./useNewSessionForm";

type NewSessionFormProps = {
  activity: Activity;
  /** The days that can be picked. */
  days: DateRange;
};

export function NewSessionForm({ activity, days }: NewSessionFormProps) {
  const { t } = useTranslation(["session", "activity"]);
  const { form, submission, isElsewhere } = useNewSessionForm(activity);
  const places = [
    {
      value: false,
      label: t("new.usualPlace"),
      description: activity.placeName,
    },
    {
      value: true,
      label: t("new.otherPlace"),
      description: t("new.otherPlaceHint"),
    },
  ];

  return (
    <Screen
      footer={<SubmitButton label={t("new.save")} submission={submission} />}
    >
      <DateField
        form={form}
        name="date"
        label={t("new.date")}
        min={days.from}
        max={days.to}
      />
      <FieldPair>
        <TimeField
          form={form}
          name="startTime"
          label={t("activity:schedule.startTime")}
        />
        <NumberField
          form={form}
          name="durationMin"
          label={t("activity:schedule.duration")}
          unit="minutes"
        />
      </FieldPair>
      <ChoiceField
        form={form}
        name="isElsewhere"
        variant="list"
        label={t("new.place")}
        options={places}
      />
      {isElsewhere && (
        <>
          <TextField
            form={form}
            name="placeName"
            label={t("new.placeName")}
            returnKeyType="done"
          />
          <PinField form={form} name="pin" radiusM={activity.radiusM} />
        </>
      )}
      <Note text={t("new.note")} />
    </Screen>
  );
}
