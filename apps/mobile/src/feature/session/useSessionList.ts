import { datePart } from "@lednacek/domain/calendarDate";
import type { Season, Session } from "@lednacek/types/session";
import { useState } from "react";

import { usePragueNow } from "../../api/usePragueNow";
import { showableData } from "../../components/QueryState";
import { useActivity } from "../activity/activityQueries";
import { hasCome } from "./hasCome";
import { useSeasonSessions } from "./sessionQueries";

export const TENSES = ["upcoming", "past"] as const;

type Tense = (typeof TENSES)[number];

export function useSessionList(activityId: string) {
  const now = usePragueNow();
  const [pickedTense, setTense] = useState<Tense>();
  const [pickedSeasonId, setPickedSeasonId] = useState<string>();
  // Between seasons this list opens on the coming one, as the activity's own screen does.
  const seasonInPlayId = useActivity(activityId).data?.seasonId;
  const query = useSeasonSessions(activityId, pickedSeasonId ?? seasonInPlayId);

  const season = showableData(query);
  const all = season?.sessions ?? [];
  const isOver = ({ closesAt }: Session) => hasCome(closesAt, now);
  const tense = pickedTense ?? (all.every(isOver) ? "past" : "upcoming");
  const sessions =
    tense === "past"
      ? all.filter(isOver).reverse()
      : all.filter((session) => !isOver(session));
  const canAdd =
    tense === "upcoming" &&
    season?.canManage &&
    datePart(now) <= season.season.endDate;

  function pickSeason({ id }: Season): void {
    setPickedSeasonId(id);
    setTense(undefined);
  }

  return { query, season, sessions, canAdd, tense, setTense, pickSeason };
}
