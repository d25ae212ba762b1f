import type { Activity } from "@lednacek/types/activity";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SubmitButton } from "../../components/form/SubmitButton";
import { Note } from "../../components/Note";
import { Screen } from "../../components/Screen";
import { standingIn } from "../activity/standing";
import { AccessFields } from "./AccessFields";
import { ArchiveButton } from "./ArchiveButton";
import { BasicFields } from "./BasicFields";
import { FormSection } from "./FormSection";
import { PlaceFields } from "./PlaceFields";
import { ScheduleFields } from "./ScheduleFields";
import { useActivityForm } from "./useActivityForm";
import { WindowFields } from "./WindowFields";

/** Edits the activity, or makes a new one when given none. */
export function ActivityEditor({ activity }: { activity?: Activity }) {
  const { t } = useTranslation(["activity", "common"]);
  const { form, submission, close } = useActivityForm(activity);
  const saveLabel = activity ? t("common:save") : t("editor.create");

  return (
    <Screen footer={<SubmitButton label={saveLabel} submission={submission} />}>
      <BasicFields form={form} />
      <FormSection title={t("editor.where")}>
        <PlaceFields form={form} />
      </FormSection>
      <FormSection title={t("editor.when")}>
        <FormProvider {...form}>
          <ScheduleFields />
        </FormProvider>
        {activity && <Note text={t("schedule.pastStays")} />}
      </FormSection>
      <FormSection title={t("editor.checkIn")}>
        <WindowFields form={form} />
      </FormSection>
      <FormSection title={t("editor.who")}>
        <AccessFields form={form} activity={activity} />
      </FormSection>
      {activity && standingIn(activity).isOwner && (
        <ArchiveButton activityId={activity.id} onArchived={close} />
      )}
    </Screen>
  );
}
