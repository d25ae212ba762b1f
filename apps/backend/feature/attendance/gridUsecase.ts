import type { DateRange } from "@lednacek/domain/calendarDate";
import {
  isCounted,
  MARKS,
  periodInSeason,
  scoreOf,
} from "@lednacek/domain/consistency";
import { pragueSpan } from "@lednacek/domain/pragueTime";
import type { AttendanceGrid, GridRow } from "@lednacek/types/attendance";

import type { Dependencies } from "../../dependencies";
import { makeAccessRepository } from "../activity/accessRepository";
import { requireAdministrator } from "../activity/accessRules";
import { makeSeasonRepository } from "../activity/seasonRepository";
import { toSession } from "../session/sessionView";
import { toGridCsv } from "./gridCsv";
import { type MarkedMember, readRegister } from "./readRegister";
import { chooseSeason } from "./seasonChoice";

function toGridRow({
  userId,
  displayName,
  state,
  marks,
}: MarkedMember): GridRow {
  return {
    userId,
    displayName,
    isFormer: state !== "active",
    ...scoreOf(marks),
    marks: marks.map((mark) => MARKS.indexOf(mark)),
  };
}

/** Whoever belonged to the activity in these days, with those who have since left at the end. */
function membersDuring(
  range: DateRange,
  members: MarkedMember[],
): MarkedMember[] {
  const span = pragueSpan(range);
  const belonged = members.filter(
    ({ periods, marks }) =>
      periodInSeason(periods, span) || marks.some(isCounted),
  );
  return [
    ...belonged.filter(({ state }) => state === "active"),
    ...belonged.filter(({ state }) => state !== "active"),
  ];
}

export function makeGridUsecase({ database, clock }: Dependencies) {
  const access = makeAccessRepository(database);
  const storedSeasons = makeSeasonRepository(database);

  async function load(
    userId: string,
    activityId: string,
    asked: DateRange | undefined,
  ) {
    requireAdministrator(await access.find(activityId, userId));
    const now = clock();
    const { season, seasons } = chooseSeason(
      await storedSeasons.list(activityId),
      undefined,
      now,
    );
    const range = asked ?? { from: season.startDate, to: season.endDate };

    const { sessions, members } = await readRegister(database, {
      activityId,
      seasons,
      filter: range,
      now,
    });
    return { range, seasons, sessions, members: membersDuring(range, members) };
  }

  return {
    async read(
      userId: string,
      activityId: string,
      asked: DateRange | undefined,
    ): Promise<AttendanceGrid> {
      const { range, seasons, sessions, members } = await load(
        userId,
        activityId,
        asked,
      );
      return {
        range,
        seasons,
        sessions: sessions.map(toSession),
        rows: members.map(toGridRow),
      };
    },

    async exportCsv(
      userId: string,
      activityId: string,
      asked: DateRange | undefined,
    ) {
      const { range, sessions, members } = await load(
        userId,
        activityId,
        asked,
      );
      return { range, text: toGridCsv(sessions, members) };
    },
  };
}
