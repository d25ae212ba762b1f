import type { Ranking } from "@lednacek/types/ranking";
import { useQuery } from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";

export function useRanking(activityId: string, seasonId: string | undefined) {
  const api = useApi();
  const params = { activityId, seasonId };
  return useQuery({
    queryKey: [...queryRoots.activities, activityId, "ranking", seasonId],
    queryFn: async () => (await api.get<Ranking>("/ranking", { params })).data,
  });
}
