import { toPragueDate, toPragueTime } from "@lednacek/domain/pragueTime";
import { canManage } from "@lednacek/domain/roles";
import { seasonInPlay } from "@lednacek/domain/season";
import { t } from "@lednacek/i18n";
import type { Activity } from "@lednacek/types/activity";
import type { ActivitySeason } from "@lednacek/types/season";
import type { OwnSession } from "@lednacek/types/session";

import type { Dependencies } from "../../dependencies";
import { notFound } from "../../refusal";
import type { OwnSessionRow } from "../session/sessionRepository";
import { toOwnSession } from "../session/sessionView";
import { makeAccessRepository } from "./accessRepository";
import { joinNeedsApproval, requireVisible } from "./accessRules";
import { makeDetailRepository } from "./detailRepository";
import { makeSeasonRepository, type SeasonRow } from "./seasonRepository";

function toSeason(season: SeasonRow): ActivitySeason {
  return {
    seasonId: season.id,
    seasonStart: season.startDate,
    seasonEnd: season.endDate,
    rules: season.rules,
  };
}

/** The reason for a cancellation is written for members, and can name people. */
function toOutsiderSession(row: OwnSessionRow): OwnSession {
  const session = toOwnSession(row);
  const cancelReason = session.cancelReason && t("session:reasonForMembers");
  return { ...session, cancelReason };
}

export function makeDetailUsecase({ database, clock }: Dependencies) {
  const access = makeAccessRepository(database);
  const details = makeDetailRepository(database);
  const seasons = makeSeasonRepository(database);

  return {
    async read(
      userId: string,
      activityId: string,
      invitation?: string,
    ): Promise<Activity> {
      const { activity, membership } = requireVisible(
        await access.find(activityId, userId),
        invitation,
      );
      const now = clock();
      const [allSeasons, people, nextSessions] = await Promise.all([
        seasons.list(activityId),
        details.people(activityId, userId, now),
        details.nextSessions(activityId, userId, now),
      ]);
      const season = seasonInPlay(allSeasons, toPragueDate(now));
      // The activity went with its owner's account a moment ago.
      if (!season) throw notFound();

      const nextSeason = allSeasons[allSeasons.indexOf(season) + 1];
      const isMember = membership?.state === "active";
      const isManager = isMember && canManage(membership.role, activity);
      return {
        id: activity.id,
        name: activity.name,
        kind: activity.kind,
        kindLabel: activity.kindLabel,
        description: activity.description,
        visibility: activity.visibility,
        listed: activity.listed,
        placeName: activity.placeName,
        lat: activity.lat,
        lng: activity.lng,
        radiusM: activity.radiusM,
        checkInBeforeMin: activity.checkInBeforeMin,
        checkInAfterMin: activity.checkInAfterMin,
        archived: activity.archived,
        createdAt: toPragueTime(activity.createdAt),
        ...toSeason(season),
        nextSeason: nextSeason ? toSeason(nextSeason) : null,
        nextSessions: nextSessions.map(
          isMember ? toOwnSession : toOutsiderSession,
        ),
        ownerId: people.ownerId,
        memberCount: people.memberCount,
        requestCount: isManager ? people.requestCount : 0,
        membership,
        joinNeedsApproval: joinNeedsApproval(activity, people.wasTurnedAway),
      };
    },
  };
}
