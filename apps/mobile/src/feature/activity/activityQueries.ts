import type {
  Activity,
  ActivityFields,
  NewActivity,
} from "@lednacek/types/activity";
import type { SeasonFields } from "@lednacek/types/season";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useId } from "react";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";
import { useInvalidate } from "../../api/useInvalidate";

function activityKey(activityId: string, invitation?: string) {
  return [...queryRoots.activities, activityId, "detail", invitation];
}

export function useActivity(activityId: string, invitation?: string) {
  const api = useApi();
  return useQuery({
    queryKey: activityKey(activityId, invitation),
    queryFn: async () => {
      const params = { invitation };
      return (await api.get<Activity>(`/activities/${activityId}`, { params }))
        .data;
    },
  });
}

/** Loaded anew for each editor: a form saves every field, so a cached copy would undo newer changes. */
export function useActivityToEdit(activityId: string) {
  const api = useApi();
  const editorId = useId();
  return useQuery({
    queryKey: [...queryRoots.activities, activityId, "editor", editorId],
    queryFn: async () =>
      (await api.get<Activity>(`/activities/${activityId}`)).data,
  });
}

/** Each change answers with the activity, so its detail shows the result at once. */
function useActivityChange<Input = void>(
  send: (input: Input) => Promise<{ data: Activity }>,
) {
  const queryClient = useQueryClient();
  // An activity's type decides whether the diary is unlocked.
  const invalidate = useInvalidate("activities", "diary");

  return useMutation({
    mutationFn: async (input: Input) => (await send(input)).data,
    onSuccess(activity) {
      invalidate();
      queryClient.setQueryData(activityKey(activity.id), activity);
    },
  });
}

export function useCreateActivity() {
  const api = useApi();
  return useActivityChange((activity: NewActivity) =>
    api.post("/activities", activity),
  );
}

export function useEditActivity(activityId: string) {
  const api = useApi();
  return useActivityChange((fields: ActivityFields) =>
    api.put(`/activities/${activityId}`, fields),
  );
}

export function useStartSeason(activityId: string) {
  const api = useApi();
  return useActivityChange((season: SeasonFields) =>
    api.post(`/activities/${activityId}/seasons`, season),
  );
}

export function useArchiveActivity(activityId: string) {
  const api = useApi();
  return useActivityChange(() => api.delete(`/activities/${activityId}`));
}

export function useRestoreActivity(activityId: string) {
  const api = useApi();
  return useActivityChange(() => api.post(`/activities/${activityId}/restore`));
}
