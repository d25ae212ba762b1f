import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import { problemOf } from "./apiProblem";
import { queryRoots } from "./queryKeys";

export function makeQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: noticeWithdrawnApproval }),
    mutationCache: new MutationCache({ onError: noticeWithdrawnApproval }),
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

  /** A guardian can withdraw at any time. The reloaded user brings up the waiting screen. */
  function noticeWithdrawnApproval(error: Error): void {
    const problem = problemOf(error);
    if (problem.kind !== "refused" || problem.code !== "pendingGuardian")
      return;
    queryClient.invalidateQueries(
      { queryKey: queryRoots.me, exact: true },
      { cancelRefetch: false },
    );
  }

  return queryClient;
}
