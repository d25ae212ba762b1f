import {
  type DiscoverPage,
  type DiscoverQuery,
  MAX_FOUND_ACTIVITIES,
} from "@lednacek/types/discover";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";
import type { MapBounds } from "../../device/MapViewProps";

export type Search = Pick<DiscoverQuery, "q" | "kind">;

function useFetchPage() {
  const api = useApi();
  return async (params: Partial<DiscoverQuery>) =>
    (await api.get<DiscoverPage>("/activities", { params })).data;
}

export function useFoundActivities(search: Search) {
  const fetchPage = useFetchPage();
  return useInfiniteQuery({
    queryKey: [...queryRoots.activities, "found", search],
    queryFn: ({ pageParam }) => fetchPage({ ...search, cursor: pageParam }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.activities),
    placeholderData: keepPreviousData,
  });
}

export function useActivitiesInRegion(
  search: Search,
  region: MapBounds | null,
) {
  const fetchPage = useFetchPage();
  return useQuery({
    queryKey: [...queryRoots.activities, "inRegion", search, region],
    queryFn: () =>
      fetchPage({ ...search, ...region, limit: MAX_FOUND_ACTIVITIES }),
    enabled: region !== null,
    placeholderData: keepPreviousData,
  });
}
