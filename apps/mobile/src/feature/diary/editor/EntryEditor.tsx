import { EARLIEST_ENTRY_DATE, MAX_NOTE_LENGTH } from "@lednacek/types/diary";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField } from "../../../components/form/DateField";
import { FieldPair } from "../../../components/form/FieldPair";
import { NumberField } from "../../../components/form/NumberField";
import { SubmitButton } from "../../../components/form/SubmitButton";
import { TextField } from "../../../components/form/TextField";
import { TimeField } from "../../../components/form/TimeField";
import { Screen } from "../../../components/Screen";
import { Segmented } from "../../../components/Segmented";
import { PhotoPicker } from "../../photo/PhotoPicker";
import { entryTypeOptions } from "../entryTypes";
import { DeleteEntryButton } from "./DeleteEntryButton";
import { DurationField } from "./DurationField";
import { FeelingField } from "./FeelingField";
import { PlaceField } from "./PlaceField";
import { TemperatureFields } from "./TemperatureFields";
import { type EditedEntry, useEntryEditor } from "./useEntryEditor";

type EntryEditorProps = {
  entry: EditedEntry;
  isNew?: boolean;
  header?: ReactNode;
};

export function EntryEditor({
  entry,
  isNew = false,
  header,
}: EntryEditorProps) {
  const { t } = useTranslation(["diary", "common"]);
  const { form, photos, submission, allowLeaving, today } = useEntryEditor(
    entry,
    isNew,
  );

  return (
    <Screen
      footer={
        <SubmitButton
          label={t(photos.isBusy ? "editor.waitingForPhotos" : "common:save")}
          disabled={photos.isBusy}
          submission={submission}
        />
      }
    >
      {!isNew && <DeleteEntryButton entry={entry} onDeleted={allowLeaving} />}
      {header}
      <Controller
        control={form.control}
        name="type"
        render={({ field }) => (
          <Segmented
            label={t("field.type")}
            options={entryTypeOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FieldPair widerFirst>
        <DateField
          form={form}
          name="date"
          label={t("field.date")}
          min={EARLIEST_ENTRY_DATE}
          max={today}
        />
        <TimeField form={form} name="time" label={t("field.time")} />
      </FieldPair>
      <PlaceField form={form} />
      <TemperatureFields form={form} />
      <FieldPair widerFirst>
        <DurationField form={form} />
        <NumberField
          form={form}
          name="distanceM"
          label={t("field.distanceM")}
          unit="metres"
        />
      </FieldPair>
      <FeelingField form={form} name="feelBefore" />
      <FeelingField form={form} name="feelAfter" />
      <TextField
        multiline
        form={form}
        name="note"
        label={t("field.note")}
        placeholder={t("editor.notePlaceholder")}
        counter={MAX_NOTE_LENGTH}
      />
      <PhotoPicker
        picker={photos}
        error={form.formState.errors.photoIds?.message}
      />
    </Screen>
  );
}
