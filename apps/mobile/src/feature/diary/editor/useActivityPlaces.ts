import type { HomeActivity } from "@lednacek/types/home";

import { useHome } from "../../home/homeQueries";

/** The activities whose places the editor offers, and whose pins give a forecast. */
export function useActivityPlaces(): HomeActivity[] {
  const activities = useHome().data?.activities ?? [];
  const joined = activities.filter((activity) => activity.state === "active");
  return [
    ...joined.filter((activity) => activity.kind === "coldWater"),
    ...joined.filter((activity) => activity.kind !== "coldWater"),
  ];
}
