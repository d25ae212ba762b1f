import { mayDecideListing } from "@lednacek/domain/listing";
import { toPragueDate } from "@lednacek/domain/pragueTime";
import type { Role } from "@lednacek/domain/vocabulary";
import { t } from "@lednacek/i18n";
import type { ActivityFields } from "@lednacek/types/activity";
import type { SeasonFields } from "@lednacek/types/season";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { forbidden, notPossible } from "../../refusal";
import { randomToken } from "../../secretToken";
import type { Caller } from "../auth/signInUsecase";
import { makeMembershipRepository } from "../membership/membershipRepository";
import { type Access, makeAccessRepository } from "./accessRepository";
import {
  requireAdministrator,
  requireNotArchived,
  requireOwner,
} from "./accessRules";
import { makeActivityRepository } from "./activityRepository";
import { archiveActivity, restoreActivity } from "./archiveActivity";
import { addSeason, editSeason } from "./seasonChanges";
import { makeSeasonRepository } from "./seasonRepository";
import { storeSessions } from "./storeSessions";

const MAX_OWNED_ACTIVITIES = 30;

async function requireRoomForOneMore(
  transaction: Database,
  owner: Caller,
): Promise<void> {
  const activities = makeActivityRepository(transaction);
  const owned = await activities.lockOwnerAndCount(owner.id);
  if (owned < MAX_OWNED_ACTIVITIES) return;
  throw notPossible(
    "tooManyOwned",
    t("activity:refusal.tooManyOwned", { max: MAX_OWNED_ACTIVITIES }),
  );
}

export function makeActivityUsecase({ database, clock }: Dependencies) {
  // The archive has no limit, so without this one an account could fill it without end.
  const creations = makeRateLimit(database, {
    name: "newActivity",
    times: 60,
    perMinutes: 24 * 60,
  });

  const mayList = ({ birthDate }: Caller, role: Role): boolean =>
    mayDecideListing({ role, birthDate }, toPragueDate(clock()));

  function whileLocked(
    caller: Caller,
    activityId: string,
    change: (transaction: Database, access?: Access) => Promise<void>,
  ): Promise<void> {
    return database.transaction(async (transaction) => {
      const access = makeAccessRepository(transaction);
      await change(
        transaction,
        await access.lockAndFind(activityId, caller.id),
      );
    });
  }

  return {
    /** Gives the new activity's id. */
    async create(caller: Caller, fields: ActivityFields): Promise<string> {
      await creations.spend(caller.id);
      const listed = mayList(caller, "owner") && (fields.listed ?? true);
      return database.transaction(async (transaction) => {
        await requireRoomForOneMore(transaction, caller);
        const now = clock();
        const activity = await makeActivityRepository(transaction).insert(
          { ...fields, listed },
          randomToken(),
          now,
        );
        await makeMembershipRepository(transaction).activate({
          activityId: activity.id,
          userId: caller.id,
          role: "owner",
          now,
        });
        await makeSeasonRepository(transaction).insert(activity.id, fields);
        await storeSessions(transaction, activity, now);
        return activity.id;
      });
    },

    edit(
      caller: Caller,
      activityId: string,
      fields: ActivityFields,
    ): Promise<void> {
      return whileLocked(caller, activityId, async (transaction, access) => {
        const { activity, role } = requireAdministrator(access);
        requireNotArchived(activity);
        const listed = fields.listed ?? activity.listed;
        if (listed !== activity.listed && !mayList(caller, role))
          throw forbidden("listingLocked", t("activity:refusal.listingLocked"));

        const now = clock();
        await editSeason(transaction, { activityId, fields, now });
        const edited = await makeActivityRepository(transaction).update(
          activityId,
          { ...fields, listed },
        );
        await storeSessions(transaction, edited, now);
      });
    },

    startSeason(
      caller: Caller,
      activityId: string,
      fields: SeasonFields,
    ): Promise<void> {
      return whileLocked(caller, activityId, async (transaction, access) => {
        const { activity } = requireAdministrator(access);
        requireNotArchived(activity);
        const now = clock();
        await addSeason(transaction, { activityId, fields, now });
        await storeSessions(transaction, activity, now);
      });
    },

    archive(caller: Caller, activityId: string): Promise<void> {
      return whileLocked(caller, activityId, async (transaction, access) => {
        requireOwner(access);
        await archiveActivity(transaction, activityId, clock());
      });
    },

    restore(caller: Caller, activityId: string): Promise<void> {
      return whileLocked(caller, activityId, async (transaction, access) => {
        if (!requireOwner(access).activity.archived) return;
        await requireRoomForOneMore(transaction, caller);
        await restoreActivity(transaction, activityId, clock());
      });
    },
  };
}
