import { zodResolver } from "@hookform/resolvers/zod";
import type { CalendarDate } from "@lednacek/domain/calendarDate";
import { writeCoordinates } from "@lednacek/domain/coordinates";
import { suggestFirstSeason } from "@lednacek/domain/season";
import { t } from "@lednacek/i18n";
import {
  ACTIVITY_DEFAULTS,
  type Activity,
  activityFormSchema,
} from "@lednacek/types/activity";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { z } from "zod";

import { useToday } from "../../api/useToday";
import type { Form } from "../../components/form/form";
import { useLeaveGuard } from "../../components/form/useLeaveGuard";
import { useSubmit } from "../../components/form/useSubmit";
import { showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import {
  useCreateActivity,
  useEditActivity,
} from "../activity/activityQueries";
import { useAskPushPermission } from "../notification/pushQueries";

type Values = z.input<typeof activityFormSchema>;

export type ActivityForm = Form<Values, z.output<typeof activityFormSchema>>;

function valuesOfNew(today: CalendarDate): Values {
  return {
    ...ACTIVITY_DEFAULTS,
    name: "",
    kind: "coldWater",
    kindLabel: "",
    description: "",
    visibility: "public",
    listed: true,
    placeName: "",
    pin: "",
    seasonStart: today,
    seasonEnd: suggestFirstSeason("coldWater", today).endDate,
    rules: [{ weekday: 7, startTime: "09:00", durationMin: 60 }],
  };
}

function valuesOf(activity: Activity): Values {
  return { ...activity, pin: writeCoordinates(activity) };
}

/** Until the organizer picks the end of the first season, it follows the type and the start. */
function useSuggestedEnd(form: ActivityForm, isNew: boolean): void {
  const { control, getFieldState, resetField } = form;
  const [kind, start] = useWatch({ control, name: ["kind", "seasonStart"] });

  useEffect(() => {
    if (!isNew || getFieldState("seasonEnd").isDirty) return;
    const defaultValue = suggestFirstSeason(kind, start).endDate;
    resetField("seasonEnd", { defaultValue });
  }, [isNew, kind, start, getFieldState, resetField]);
}

export function useActivityForm(activity: Activity | undefined) {
  const navigation = useNavigation();
  const today = useToday();
  const [newId] = useState(useDevice().randomUuid);
  const activityId = activity?.id ?? newId;
  const createActivity = useCreateActivity();
  const editActivity = useEditActivity(activityId);
  const askPushPermission = useAskPushPermission();
  const form: ActivityForm = useForm({
    resolver: zodResolver(activityFormSchema),
    defaultValues: activity ? valuesOf(activity) : valuesOfNew(today),
  });
  useSuggestedEnd(form, !activity);
  const { allowLeaving } = useLeaveGuard(form);

  const submission = useSubmit(form, async ({ pin, ...fields }) => {
    if (activity) {
      await editActivity.mutateAsync({ ...fields, ...pin });
      showToast(t("activity:editor.saved"));
      return navigation.goBack();
    }
    await createActivity.mutateAsync({ id: activityId, ...fields, ...pin });
    navigation.dispatch(StackActions.replace("Activity", { activityId }));
    askPushPermission();
  });

  function close(): void {
    allowLeaving();
    navigation.goBack();
  }

  return { form, submission, close };
}
