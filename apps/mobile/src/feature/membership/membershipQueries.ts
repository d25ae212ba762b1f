import type {
  MemberList,
  Membership,
  RoleChange,
} from "@lednacek/types/membership";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";
import { useInvalidate } from "../../api/useInvalidate";

export function useMembers(activityId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryRoots.activities, activityId, "members"],
    queryFn: async () =>
      (await api.get<MemberList>(`/activities/${activityId}/members`)).data,
    // The count of requests that led here can be newer than the cached list.
    staleTime: 0,
  });
}

/** The membership's state says whether the user is in, or waits for approval. */
export function useJoin(activityId: string, invitation?: string) {
  const api = useApi();
  return useMutation({
    mutationFn: async () =>
      (
        await api.post<Membership>(`/activities/${activityId}/join`, {
          invitation,
        })
      ).data,
    onSuccess: useInvalidate("activities", "diary"),
  });
}

/** Also withdraws a request. */
export function useLeave(activityId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.post(`/activities/${activityId}/leave`),
    onSuccess: useInvalidate("activities", "diary"),
  });
}

/**
 * Stays pending until the list is reloaded. It reloads after a refusal too, which usually means
 * that another administrator was quicker.
 */
function useListMutation<Change>(
  mutationFn: (change: Change) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryRoots.activities }),
    onError: useInvalidate("activities"),
  });
}

export function useDecideRequest(activityId: string) {
  const api = useApi();
  return useListMutation(
    ({
      userId,
      decision,
    }: {
      userId: string;
      decision: "approve" | "reject";
    }) => api.post(`/activities/${activityId}/members/${userId}/${decision}`),
  );
}

export function useChangeRole(activityId: string) {
  const api = useApi();
  return useListMutation(({ userId, role }: RoleChange & { userId: string }) =>
    api.put(`/activities/${activityId}/members/${userId}/role`, { role }),
  );
}

export function useRemoveMember(activityId: string) {
  const api = useApi();
  return useListMutation((userId: string) =>
    api.delete(`/activities/${activityId}/members/${userId}`),
  );
}

export function useTransferOwnership(activityId: string) {
  const api = useApi();
  return useListMutation((userId: string) =>
    api.post(`/activities/${activityId}/transfer`, { userId }),
  );
}
