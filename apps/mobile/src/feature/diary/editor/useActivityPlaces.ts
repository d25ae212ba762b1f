import type { HomeActivity } from "@lednacek/types/home";

import { useHome } from "../../home/homeQueries";

/** The activities whose places the editor offers, and whose pins give a forecast. */
export function useActivityPlaces(): HomeActivity[] {
  const activities = useHome().data?.activities ?? [];
  return activities.filter(
    ({ state, kind }) => state === "active" && kind === "coldWater",
  );
}
