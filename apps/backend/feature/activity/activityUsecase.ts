import { randomUUID } from "node:crypto";

import { mayDecideListing } from "@lednacek/domain/listing";
import { toPragueDate } from "@lednacek/domain/pragueTime";
import type { Role } from "@lednacek/domain/vocabulary";
import { t } from "@lednacek/i18n";
import type { ActivityFields, NewActivity } from "@lednacek/types/activity";
import type { SeasonFields } from "@lednacek/types/season";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { forbidden, notPossible } from "../../refusal";
import { randomToken } from "../../secretToken";
import { makeUserRepository } from "../account/userRepository";
import type { Caller } from "../auth/signInUsecase";
import { makeMembershipRepository } from "../membership/membershipRepository";
import { requireOwner } from "./accessRules";
import { makeActivityRepository } from "./activityRepository";
import { announceEdit } from "./announceEdit";
import { archiveActivity, restoreActivity } from "./archiveActivity";
import { makeChangeActivity, makeManageActivity } from "./changeActivity";
import { addSeason, editSeason } from "./seasonChanges";
import { makeSeasonRepository } from "./seasonRepository";
import { storeSessions } from "./storeSessions";

const MAX_OWNED_ACTIVITIES = 30;

async function requireRoomForOneMore(
  transaction: Database,
  ownerId: string,
): Promise<void> {
  // The lock keeps two requests from both fitting.
  await makeUserRepository(transaction).lock(ownerId);
  const owned = await makeActivityRepository(transaction).countOwned(ownerId);
  if (owned < MAX_OWNED_ACTIVITIES) return;
  throw notPossible(
    "tooManyOwned",
    t("activity:refusal.tooManyOwned", { max: MAX_OWNED_ACTIVITIES }),
  );
}

export function makeActivityUsecase(dependencies: Dependencies) {
  const { database, clock } = dependencies;
  const changeActivity = makeChangeActivity(dependencies);
  const manageActivity = makeManageActivity(dependencies);
  // The archive has no limit, so without this one an account could fill it without end.
  const creationLimit = makeRateLimit(database, {
    name: "newActivity",
    times: 60,
    perMinutes: 24 * 60,
  });

  const mayList = ({ birthDate }: Caller, role: Role): boolean =>
    mayDecideListing({ role, birthDate }, toPragueDate(clock()));

  /** False when an activity has this id already. */
  function insert(
    ownerId: string,
    settings: ActivityFields & { id: string; listed: boolean },
  ): Promise<boolean> {
    return database.transaction(async (transaction) => {
      const now = clock();
      const activity = await makeActivityRepository(transaction).insert(
        settings,
        randomToken(),
        now,
      );
      if (!activity) return false;

      await requireRoomForOneMore(transaction, ownerId);
      await makeMembershipRepository(transaction).activate({
        activityId: activity.id,
        userId: ownerId,
        role: "owner",
        now,
      });
      await makeSeasonRepository(transaction).insert(activity.id, settings);
      await storeSessions(transaction, activity, now);
      return true;
    });
  }

  function edit(
    caller: Caller,
    activityId: string,
    fields: ActivityFields,
  ): Promise<void> {
    return manageActivity(caller.id, activityId, async (change) => {
      const { transaction, activity, role, now } = change;
      const listed = fields.listed ?? activity.listed;
      if (listed !== activity.listed && !mayList(caller, role))
        throw forbidden("listingLocked", t("activity:refusal.listingLocked"));

      await editSeason(transaction, { activityId, fields, now });
      const edited = await makeActivityRepository(transaction).update(
        activityId,
        { ...fields, listed },
      );
      const { hasNewTimes } = await storeSessions(transaction, edited, now);
      await announceEdit(transaction, {
        before: activity,
        after: edited,
        hasNewTimes,
        authorId: caller.id,
      });
    });
  }

  return {
    /** Gives the activity's id. A repeated request edits what the first one made. */
    async create(
      caller: Caller,
      { id = randomUUID(), ...fields }: NewActivity,
    ): Promise<string> {
      await creationLimit.spend(caller.id);
      const listed = mayList(caller, "owner") && (fields.listed ?? true);
      const isNew = await insert(caller.id, { ...fields, id, listed });
      if (!isNew) await edit(caller, id, { ...fields, listed });
      return id;
    },

    edit,

    startSeason(
      userId: string,
      activityId: string,
      fields: SeasonFields,
    ): Promise<void> {
      return manageActivity(userId, activityId, async (change) => {
        const { transaction, activity, now } = change;
        await addSeason(transaction, { activityId, fields, now });
        await storeSessions(transaction, activity, now);
      });
    },

    archive(userId: string, activityId: string): Promise<void> {
      return changeActivity(userId, activityId, async (change) => {
        const { transaction, access, now } = change;
        requireOwner(access);
        await archiveActivity(transaction, activityId, now);
      });
    },

    restore(userId: string, activityId: string): Promise<void> {
      return changeActivity(userId, activityId, async (change) => {
        const { transaction, access, now } = change;
        if (!requireOwner(access).activity.archived) return;
        await requireRoomForOneMore(transaction, userId);
        await restoreActivity(transaction, activityId, now);
      });
    },
  };
}
