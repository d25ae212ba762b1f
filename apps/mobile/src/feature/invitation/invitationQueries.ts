import type { Invitation } from "@lednacek/types/invitation";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";

const keyOf = (activityId: string) => [
  ...queryRoots.activities,
  activityId,
  "invitation",
];
const pathOf = (activityId: string) => `/activities/${activityId}/invitation`;

export function useInvitation(activityId: string) {
  const api = useApi();
  return useQuery({
    queryKey: keyOf(activityId),
    queryFn: async () => (await api.get<Invitation>(pathOf(activityId))).data,
  });
}

export function useRenewInvitation(activityId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post<Invitation>(pathOf(activityId)),
    onSuccess: ({ data }) => queryClient.setQueryData(keyOf(activityId), data),
  });
}
