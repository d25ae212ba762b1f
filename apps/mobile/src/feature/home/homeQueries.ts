import type { Home } from "@lednacek/types/home";
import { useQuery } from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";

// Home knows each activity only up to its next session, so it ages while the app stays open.
const RELOAD_EVERY_MS = 5 * 60_000;

export function useHome() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryRoots.activities, "home"],
    queryFn: async () => (await api.get<Home>("/home")).data,
    refetchInterval: RELOAD_EVERY_MS,
  });
}
