import type { ReactNode } from "react";

import { problemOf } from "../api/apiProblem";
import { LoadFailure } from "./LoadFailure";
import { Spinner } from "./Spinner";

export type Loadable<Data> = {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<{ error: Error | null }>;
};

/** Earlier data outlasts a bad connection, but not the news that it is gone or forbidden. */
export function showableData<Data>({
  data,
  error,
}: Loadable<Data>): Data | undefined {
  if (!error) return data;
  const problem = problemOf(error);
  const isWithdrawn =
    problem.kind === "refused" && [403, 404].includes(problem.status);
  return isWithdrawn ? undefined : data;
}

type QueryStateProps<Data> = {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
};

export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  const data = showableData(query);
  if (data !== undefined) return children(data);
  if (!query.error) return <Spinner />;
  return <LoadFailure error={query.error} onRetry={query.refetch} />;
}
