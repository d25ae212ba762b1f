import type { EntryType } from "@lednacek/domain/vocabulary";
import type {
  DiaryEntry,
  DiaryStatus,
  EntryFields,
  EntryPage,
  RecheckResult,
} from "@lednacek/types/diary";
import type { ComparedEntry } from "@lednacek/types/entryComparison";
import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";
import { useInvalidate } from "../../api/useInvalidate";

const statusKey = [...queryRoots.diary, "status"];
const listKey = [...queryRoots.diary, "list"];
const entryKey = (entryId: string) => [...queryRoots.diary, "entry", entryId];

/** Fresh until a save or a new revision says otherwise, and reloaded only when it is not. */
export const untilDiaryChanges = {
  staleTime: Number.POSITIVE_INFINITY,
  refetchOnWindowFocus: true,
  refetchOnReconnect: true,
};

/** One small call. Only when its revision differs is the rest of the diary loaded again. */
export function useDiaryStatus() {
  const api = useApi();
  return useQuery({
    queryKey: statusKey,
    queryFn: async ({ client }) => {
      const { data: status } = await api.get<DiaryStatus>("/diary");
      const known = client.getQueryData<DiaryStatus>(statusKey);
      if (known && known.revision !== status.revision) {
        client.invalidateQueries({
          queryKey: queryRoots.diary,
          predicate: ({ queryKey }) => !queryKey.includes("status"),
        });
      }
      return status;
    },
  });
}

export function useEntries(type: EntryType | null) {
  const api = useApi();
  const invalidate = useInvalidate("diary");
  const list = useInfiniteQuery({
    queryKey: [...listKey, type],
    queryFn: async ({ pageParam: cursor }) =>
      (await api.get<EntryPage>("/diary/entries", { params: { type, cursor } }))
        .data,
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: entriesIn,
    ...untilDiaryChanges,
  });

  /** A pull also reloads what stands above the list. */
  function refetch() {
    invalidate();
    return list.refetch({ cancelRefetch: false });
  }
  return { ...list, refetch };
}

function entriesIn(list: InfiniteData<EntryPage> | undefined): DiaryEntry[] {
  return list?.pages.flatMap((page) => page.entries) ?? [];
}

function findListed(
  client: QueryClient,
  entryId: string,
): DiaryEntry | undefined {
  return client
    .getQueriesData<InfiniteData<EntryPage>>({
      queryKey: listKey,
      stale: false,
    })
    .flatMap(([, list]) => entriesIn(list))
    .find((entry) => entry.id === entryId);
}

/** Starts with the list's copy, so a screen opens at once and the comparison follows. */
export function useEntry(entryId: string) {
  const api = useApi();
  const client = useQueryClient();
  return useQuery<DiaryEntry & Partial<ComparedEntry>>({
    queryKey: entryKey(entryId),
    queryFn: async () =>
      (await api.get<ComparedEntry>(`/diary/entries/${entryId}`)).data,
    initialData: () => findListed(client, entryId),
    initialDataUpdatedAt: 0,
  });
}

export function useImportedEntry(sessionId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryRoots.diary, "import", sessionId],
    queryFn: async () =>
      (await api.get<DiaryEntry>(`/diary/imports/${sessionId}`)).data,
  });
}

export function useRecentPlaces() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryRoots.diary, "places"],
    queryFn: async () =>
      (await api.get<{ places: string[] }>("/diary/places")).data.places,
  });
}

export function useSaveEntry({ id, isNew }: { id: string; isNew: boolean }) {
  const api = useApi();
  const client = useQueryClient();
  const invalidate = useInvalidate("diary");
  return useMutation({
    mutationFn: (fields: EntryFields) =>
      isNew
        ? api.post<DiaryEntry>("/diary/entries", { id, ...fields })
        : api.put<DiaryEntry>(`/diary/entries/${id}`, fields),
    onSuccess: ({ data: entry }) => {
      client.setQueryData(entryKey(id), entry);
      invalidate();
    },
  });
}

export function useDeleteEntry(entryId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.delete(`/diary/entries/${entryId}`),
    onSuccess: useInvalidate("diary"),
  });
}

export function useRecheck() {
  const api = useApi();
  return useMutation({
    mutationFn: async () =>
      (await api.post<RecheckResult>("/diary/recheck")).data,
    onSuccess: useInvalidate("diary"),
  });
}

export function useMarkSafetyNoteRead() {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.post("/diary/safety-note/read"),
    onSuccess: () => client.invalidateQueries({ queryKey: statusKey }),
  });
}
