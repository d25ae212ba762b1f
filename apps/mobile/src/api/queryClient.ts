import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import { problemOf } from "./apiProblem";
import { queryRoots } from "./queryKeys";

const STOPPED_ACCOUNT_CODES = ["pendingGuardian", "blocked"];

export function makeQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: noticeChangedStatus }),
    mutationCache: new MutationCache({ onError: noticeChangedStatus }),
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: 30_000,
        refetchOnWindowFocus: "always",
        refetchOnReconnect: "always",
      },
      // The default would hold a save while offline and replay it later.
      mutations: { networkMode: "always" },
    },
  });

  /** An account can be stopped at any time. The reloaded user brings up the screen that says so. */
  function noticeChangedStatus(error: Error): void {
    const problem = problemOf(error);
    if (
      problem.kind !== "refused" ||
      !STOPPED_ACCOUNT_CODES.includes(problem.code)
    )
      return;
    queryClient.invalidateQueries(
      { queryKey: queryRoots.me, exact: true },
      { cancelRefetch: false },
    );
  }

  return queryClient;
}
