import {
  type Mark,
  type MembershipPeriod,
  markOf,
  periodInSeason,
} from "@lednacek/domain/consistency";
import type { MembershipState } from "@lednacek/domain/vocabulary";
import type { Season } from "@lednacek/types/session";

import type { Database } from "../../infra/database/database";
import type { SessionRow } from "../session/sessionRepository";
import {
  makeRegisterRepository,
  type SessionFilter,
  sourceAt,
} from "./registerRepository";
import { spanOf } from "./seasonChoice";

export type MarkedMember = {
  userId: string;
  displayName: string;
  state: MembershipState;
  periods: MembershipPeriod[];
  /** One for each of the register's sessions. */
  marks: Mark[];
};

type RegisterQuestion = {
  activityId: string;
  seasons: Season[];
  filter: SessionFilter;
  now: Date;
};

/** Sessions × members, in three queries. The ranking and the grid are two views of it. */
export async function readRegister(
  database: Database,
  { activityId, seasons, filter, now }: RegisterQuestion,
): Promise<{ sessions: SessionRow[]; members: MarkedMember[] }> {
  const register = makeRegisterRepository(database);
  const sessions = await register.listOpenedSessions(activityId, filter, now);
  const [members, sourcesByUser] = await Promise.all([
    register.listMembers(activityId, now),
    register.sourcesByUser(sessions.map((session) => session.id)),
  ]);
  const spans = seasons.map((season) => ({ id: season.id, ...spanOf(season) }));

  function marksOf(userId: string, periods: MembershipPeriod[]): Mark[] {
    const sources = sourcesByUser.get(userId) ?? {};
    const periodBySeason = new Map(
      spans.map((span) => [span.id, periodInSeason(periods, span)]),
    );
    return sessions.map((session, index) =>
      markOf(
        session,
        sourceAt(sources, index),
        periodBySeason.get(session.seasonId),
        now,
      ),
    );
  }

  return {
    sessions,
    members: members.map((member) => ({
      ...member,
      marks: marksOf(member.userId, member.periods),
    })),
  };
}
