import { zodResolver } from "@hookform/resolvers/zod";
import type { CalendarDate } from "@lednacek/domain/calendarDate";
import { suggestNextSeason } from "@lednacek/domain/season";
import { t } from "@lednacek/i18n";
import type { Activity } from "@lednacek/types/activity";
import { type SeasonFields, seasonSchema } from "@lednacek/types/season";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { useToday } from "../../api/useToday";
import { useLeaveGuard } from "../../components/form/useLeaveGuard";
import { useSubmit } from "../../components/form/useSubmit";
import { showToast } from "../../components/toast";
import { useEditActivity, useStartSeason } from "../activity/activityQueries";

function seasonAfter(
  { seasonStart, seasonEnd, rules }: SeasonFields,
  today: CalendarDate,
): SeasonFields {
  const next = suggestNextSeason(
    { startDate: seasonStart, endDate: seasonEnd },
    today,
  );
  return { seasonStart: next.startDate, seasonEnd: next.endDate, rules };
}

/** Starts the season after the one in play, or edits it where it is ready already. */
export function useSeasonForm(activity: Activity) {
  const navigation = useNavigation();
  const today = useToday();
  const startSeason = useStartSeason(activity.id);
  const editActivity = useEditActivity(activity.id);
  const { nextSeason } = activity;
  const form = useForm({
    resolver: zodResolver(seasonSchema),
    defaultValues: nextSeason ?? seasonAfter(activity, today),
  });
  useLeaveGuard(form);

  const submission = useSubmit(form, async (season) => {
    if (nextSeason)
      await editActivity.mutateAsync({ ...activity, ...nextSeason, ...season });
    else await startSeason.mutateAsync(season);
    showToast(t("activity:season.saved"));
    navigation.goBack();
  });

  return { form, submission, hasEnded: activity.seasonEnd < today };
}
