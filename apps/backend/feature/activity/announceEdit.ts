import { metresBetween } from "@lednacek/domain/distance";
import { t } from "@lednacek/i18n";

import type { Database } from "../../infra/database/database";
import { notifyMembers } from "../notification/notifyMembers";
import type { ActivityRow } from "./accessRepository";

type Edit = {
  before: ActivityRow;
  after: ActivityRow;
  hasNewTimes: boolean;
  authorId: string;
};

// An organizer who corrects an edit within this time rings the members' phones only once.
const CORRECTION_SECONDS = 120;

/** Tells the other members of an edit that could send them to the wrong place or hour. */
export async function announceEdit(
  transaction: Database,
  { before, after, hasNewTimes, authorId }: Edit,
): Promise<void> {
  const activityId = after.id;
  const announce = (news: "schedule" | "place") =>
    notifyMembers(
      transaction,
      {
        activityId,
        kind: "sessionChange",
        title: after.name,
        // It names no place or hour, which a correction could change while it waits.
        body: t(`activity:push.${news}`),
        screen: { name: "Activity", activityId },
        exceptUserId: authorId,
      },
      { delaySeconds: CORRECTION_SECONDS, key: `${news}:${activityId}` },
    );

  if (hasNewTimes) await announce("schedule");
  if (metresBetween(before, after) > after.radiusM) await announce("place");
}
