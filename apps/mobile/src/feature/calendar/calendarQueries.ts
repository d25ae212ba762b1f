import { t } from "@lednacek/i18n";
import type {
  ActivityCalendar,
  CalendarSubscription,
} from "@lednacek/types/calendar";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";
import { useShareDownload } from "../../api/useShareDownload";

const keyOf = (activityId: string) => [
  ...queryRoots.activities,
  activityId,
  "calendar",
];
const pathOf = (activityId: string) => `/activities/${activityId}/calendar`;

export function useCalendar(activityId: string, invitation?: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...keyOf(activityId), invitation],
    queryFn: async () => {
      const params = { invitation };
      return (await api.get<ActivityCalendar>(pathOf(activityId), { params }))
        .data;
    },
  });
}

export function useSubscribe(activityId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () =>
      (
        await api.put<CalendarSubscription>(
          `${pathOf(activityId)}/subscription`,
        )
      ).data,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: keyOf(activityId) }),
  });
}

export function useUnsubscribe(activityId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`${pathOf(activityId)}/subscription`),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: keyOf(activityId) }),
  });
}

export function useShareCalendarFile(activityId: string, invitation?: string) {
  const shareDownload = useShareDownload();
  return useMutation({
    mutationFn: () =>
      shareDownload({
        path: `${pathOf(activityId)}.ics`,
        params: { invitation },
        name: t("calendar:file.name"),
        mimeType: "text/calendar",
      }),
  });
}
