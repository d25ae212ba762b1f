import { LoadFailure } from "./LoadFailure";
import type { Loadable } from "./QueryState";
import { Spinner } from "./Spinner";

/** A plain query, or an infinite one. */
export type Pageable = Loadable<unknown> & {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => void;
};

export function loadNextPage(query: Pageable): void {
  if (query.isFetchingNextPage || query.isFetchNextPageError) return;
  if (query.hasNextPage) query.fetchNextPage?.();
}

export function NextPageState({ query }: { query: Pageable }) {
  if (query.isFetchingNextPage) return <Spinner />;
  if (!query.isFetchNextPageError || !query.fetchNextPage) return null;
  return <LoadFailure error={query.error} onRetry={query.fetchNextPage} />;
}
