import type { OwnedActivity, ProfileChanges, User } from "@lednacek/types/user";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";

/** Each reply is the whole user, so changes take turns and the last reply is the newest. */
function useUserChange<Change>(
  mutationFn: (change: Change) => Promise<{ data: User }>,
) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    scope: { id: "user" },
    onSuccess({ data }) {
      // Somebody else may have signed in while the reply was on its way.
      queryClient.setQueryData<User>(queryRoots.me, (shown) =>
        shown?.id === data.id ? data : shown,
      );
    },
  });
}

export function useChangeProfile() {
  const api = useApi();
  return useUserChange((changes: ProfileChanges) => api.patch("/me", changes));
}

export function useResendGuardianRequest() {
  const api = useApi();
  return useUserChange<void>(() => api.post("/me/guardian/resend"));
}

export function useCorrectGuardian() {
  const api = useApi();
  return useUserChange((guardianContact: string) =>
    api.put("/me/guardian", { guardianContact }),
  );
}

export function useOwnedActivities() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryRoots.activities, "owned"],
    async queryFn() {
      const { data } = await api.get<{ activities: OwnedActivity[] }>(
        "/me/owned-activities",
      );
      return data.activities;
    },
    staleTime: 0,
  });
}

export function useDeleteAccount(onDeleted: () => Promise<void>) {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.delete("/me"),
    onSuccess: onDeleted,
  });
}
