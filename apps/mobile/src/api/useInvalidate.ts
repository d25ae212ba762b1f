import { useQueryClient } from "@tanstack/react-query";

import { queryRoots } from "./queryKeys";

/** A mutation's `onSuccess`: reloads these areas in the background. */
export function useInvalidate(...areas: (keyof typeof queryRoots)[]) {
  const queryClient = useQueryClient();

  return () => {
    for (const area of areas) {
      queryClient.invalidateQueries({ queryKey: queryRoots[area] });
    }
  };
}
