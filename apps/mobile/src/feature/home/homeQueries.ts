import type { Home } from "@lednacek/types/home";
import { useQuery } from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";

export function useHome() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryRoots.activities, "home"],
    queryFn: async () => (await api.get<Home>("/home")).data,
  });
}
