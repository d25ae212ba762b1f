import type { ReactNode } from "react";

import { type Loadable, QueryState, showableData } from "./QueryState";
import { Screen } from "./Screen";

type QueryScreenProps<Data> = {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
};

/** Waits on a screen of its own, for a screen whose footer or form needs the data too. */
export function QueryScreen<Data>({ query, children }: QueryScreenProps<Data>) {
  const data = showableData(query);
  if (data !== undefined) return children(data);

  return (
    <Screen>
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
}
