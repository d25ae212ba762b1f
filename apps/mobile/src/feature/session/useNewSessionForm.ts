import { zodResolver } from "@hookform/resolvers/zod";
import { type Activity, activitySchema } from "@lednacek/types/activity";
import { pinSchema } from "@lednacek/types/pin";
import { newSessionSchema } from "@lednacek/types/sessionChanges";
import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useLeaveGuard } from "../../components/form/useLeaveGuard";
import { useSubmit } from "../../components/form/useSubmit";
import { showToast } from "../../components/toast";
import { useAddSession } from "./sessionQueries";

const slotSchema = newSessionSchema.omit({ place: true });

// The place's fields are checked only while they are shown.
const formSchema = z.discriminatedUnion("isElsewhere", [
  slotSchema.extend({
    isElsewhere: z.literal(false),
    placeName: z.string(),
    pin: z.string(),
  }),
  slotSchema.extend({
    isElsewhere: z.literal(true),
    placeName: activitySchema.shape.placeName,
    pin: pinSchema,
  }),
]);

export function useNewSessionForm({ id, rules: [usual] }: Activity) {
  const { t } = useTranslation("session");
  const navigation = useNavigation();
  const addSession = useAddSession(id);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      date: "",
      startTime: usual?.startTime ?? "",
      durationMin: usual?.durationMin ?? "",
      isElsewhere: false,
      placeName: "",
      pin: "",
    },
  });
  const isElsewhere = useWatch({ control: form.control, name: "isElsewhere" });
  useLeaveGuard(form);

  const submission = useSubmit(form, async (values) => {
    const { date, startTime, durationMin } = values;
    const place = values.isElsewhere
      ? { placeName: values.placeName, ...values.pin }
      : null;
    await addSession.mutateAsync({ date, startTime, durationMin, place });
    showToast(t("new.saved"));
    navigation.goBack();
  });

  return { form, submission, isElsewhere };
}
