import { useState } from "react";
import { RefreshControl } from "react-native";

import { useColors } from "../theme/useColors";
import type { Loadable } from "./QueryState";
import { showFailure } from "./toast";

/** Spins only after a pull: a reload in the background must not move the screen. */
export function useRefreshControl(query: Loadable<unknown> | undefined) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!query) return undefined;

  const refresh = async () => {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showFailure(error);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
