import { pragueInstant, toPragueDate } from "@lednacek/domain/pragueTime";
import { canManage } from "@lednacek/domain/roles";
import { seasonToShow } from "@lednacek/domain/season";
import type { Home } from "@lednacek/types/home";

import type { Dependencies } from "../../dependencies";
import { makeHomeRepository } from "./homeRepository";
import { makeHomeSessionRepository } from "./homeSessionRepository";
import { toHomeActivity } from "./homeView";

export function makeHomeUsecase({ database, clock }: Dependencies) {
  const home = makeHomeRepository(database);
  const sessions = makeHomeSessionRepository(database);

  return {
    /** Three queries, and a fourth for an organizer, however many activities there are. */
    async read(userId: string): Promise<Home> {
      const now = clock();
      const today = toPragueDate(now);
      const rows = (await home.listActivities(userId)).map((row) => ({
        ...row,
        season: seasonToShow(row.seasons, today),
      }));

      const joined = rows.filter(({ activity }) => activity.state === "active");
      const activityIds = joined.map(({ activity }) => activity.id);
      const seasonIds = joined.flatMap(({ season }) => season?.id ?? []);
      const managedIds = joined
        .filter(({ activity }) => canManage(activity.role, activity))
        .map(({ activity }) => activity.id);
      const midnight = pragueInstant(today, "00:00");
      const [agenda, history, requests] = await Promise.all([
        sessions.listAgenda({ userId, activityIds, midnight, now }),
        sessions.listHistory({ userId, seasonIds, now }),
        home.countRequests(managedIds, now),
      ]);

      return {
        activities: rows.map((row) =>
          toHomeActivity(row, { agenda, history, requests }, now),
        ),
      };
    },
  };
}
