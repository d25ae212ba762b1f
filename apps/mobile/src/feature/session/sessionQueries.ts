import type { SeasonSessions, SessionDetail } from "@lednacek/types/session";
import type {
  Cancellation,
  NewSession,
  WaterReading,
} from "@lednacek/types/sessionChanges";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";
import { useInvalidate } from "../../api/useInvalidate";

const keyOf = (sessionId: string) => [
  ...queryRoots.activities,
  "session",
  sessionId,
];

export function useSeasonSessions(
  activityId: string,
  seasonId: string | undefined,
) {
  const api = useApi();
  const path = `/activities/${activityId}/sessions`;
  return useQuery({
    queryKey: [...queryRoots.activities, activityId, "sessions", seasonId],
    queryFn: async () =>
      (await api.get<SeasonSessions>(path, { params: { seasonId } })).data,
  });
}

export function useSession(sessionId: string) {
  const api = useApi();
  return useQuery({
    queryKey: keyOf(sessionId),
    queryFn: async () =>
      (await api.get<SessionDetail>(`/sessions/${sessionId}`)).data,
  });
}

export function useAddSession(activityId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (session: NewSession) =>
      api.post(`/activities/${activityId}/sessions`, session),
    onSuccess: useInvalidate("activities"),
  });
}

export function useRemoveSession(sessionId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.delete(`/sessions/${sessionId}`),
    onSuccess: useInvalidate("activities"),
  });
}

/** Stays pending until the session has reloaded, so its screen never shows the old state again. */
function useSessionChange<Input = void>(
  sessionId: string,
  send: (input: Input) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  const invalidate = useInvalidate("activities", "diary");
  return useMutation({
    mutationFn: send,
    onSuccess() {
      invalidate();
      return queryClient.refetchQueries(
        { queryKey: keyOf(sessionId) },
        { cancelRefetch: false },
      );
    },
  });
}

export function useCancelSession(sessionId: string) {
  const api = useApi();
  return useSessionChange(sessionId, (cancellation: Cancellation) =>
    api.put(`/sessions/${sessionId}/cancellation`, cancellation),
  );
}

export function useRestoreSession(sessionId: string) {
  const api = useApi();
  return useSessionChange(sessionId, () =>
    api.delete(`/sessions/${sessionId}/cancellation`),
  );
}

export function useSaveWaterReading(sessionId: string) {
  const api = useApi();
  return useSessionChange(sessionId, (reading: WaterReading) =>
    api.put(`/sessions/${sessionId}/water`, reading),
  );
}

export function useSetPresence(sessionId: string, userId: string) {
  const api = useApi();
  const path = `/sessions/${sessionId}/attendances/${userId}`;
  return useSessionChange(sessionId, (isPresent: boolean) =>
    isPresent ? api.put(path) : api.delete(path),
  );
}
