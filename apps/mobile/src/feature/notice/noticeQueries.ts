import type { NewNotice, NoticePage } from "@lednacek/types/notice";
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";
import { useInvalidate } from "../../api/useInvalidate";

const pathOf = (activityId: string) => `/activities/${activityId}/notices`;

export function useNotices(activityId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...queryRoots.activities, activityId, "notices"],
    queryFn: async ({ pageParam: cursor }: { pageParam: number | null }) =>
      (await api.get<NoticePage>(pathOf(activityId), { params: { cursor } }))
        .data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // The user comes because of a count or a push, which can be newer than the cached list.
    staleTime: 0,
  });
}

export function useSendNotice(activityId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (notice: NewNotice) => api.post(pathOf(activityId), notice),
    onSuccess: useInvalidate("activities"),
  });
}

export function useDeleteNotice(activityId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (noticeId: string) =>
      api.delete(`${pathOf(activityId)}/${noticeId}`),
    onSuccess: useInvalidate("activities"),
  });
}

/** Reloads the unread counts but not the list, which goes on showing what was new. */
export function useMarkReadUpTo(activityId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (noticeId: string) =>
      api.post(`${pathOf(activityId)}/read`, { noticeId }),
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: queryRoots.activities,
        predicate: ({ queryKey }) => !queryKey.includes("notices"),
      }),
  });
}
