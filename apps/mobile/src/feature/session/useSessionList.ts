import { datePart } from "@lednacek/domain/calendarDate";
import type { Season } from "@lednacek/types/session";
import { useState } from "react";

import { usePragueNow } from "../../api/usePragueNow";
import { showableData } from "../../components/QueryState";
import { useActivity } from "../activity/activityQueries";
import { useSeasonSessions } from "./sessionQueries";

export const TENSES = ["upcoming", "past"] as const;

export function useSessionList(activityId: string) {
  const pragueNow = usePragueNow();
  const now = Date.parse(pragueNow);
  const [tense, setTense] = useState<(typeof TENSES)[number]>("upcoming");
  const [pickedSeasonId, setPickedSeasonId] = useState<string>();
  // Between seasons this list opens on the coming one, as the activity's own screen does.
  const seasonInPlayId = useActivity(activityId).data?.seasonId;
  const query = useSeasonSessions(activityId, pickedSeasonId ?? seasonInPlayId);

  const season = showableData(query);
  const all = season?.sessions ?? [];
  const sessions =
    tense === "upcoming"
      ? all.filter(({ closesAt }) => Date.parse(closesAt) >= now)
      : all.filter(({ closesAt }) => Date.parse(closesAt) < now).reverse();

  function pickSeason({ id, endDate }: Season): void {
    setPickedSeasonId(id);
    setTense(endDate < datePart(pragueNow) ? "past" : "upcoming");
  }

  return { query, season, sessions, tense, setTense, pickSeason };
}
