import type { ReactNode } from "react";

import type { Search } from "./discoverQueries";

/** What the list and the map both take. */
export type DiscoverViewProps = {
  search: Search;
  controls: ReactNode;
  /** The button that leads to the other view. */
  viewSwitch: ReactNode;
};
