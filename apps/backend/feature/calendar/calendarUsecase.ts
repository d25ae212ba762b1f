import { addMinutes } from "@lednacek/domain/pragueTime";
import { t } from "@lednacek/i18n";
import type {
  ActivityCalendar,
  CalendarSubscription,
} from "@lednacek/types/calendar";

import type { Dependencies } from "../../dependencies";
import { notFound } from "../../refusal";
import { randomToken } from "../../secretToken";
import {
  type ActivityRow,
  makeAccessRepository,
} from "../activity/accessRepository";
import { requireMember, requireVisible } from "../activity/accessRules";
import type { MembershipKey } from "../membership/membershipRepository";
import { toSession } from "../session/sessionView";
import { toCalendarFile } from "./calendarFile";
import { makeCalendarRepository } from "./calendarRepository";
import { makeSubscriptionRepository } from "./subscriptionRepository";

const HISTORY_MIN = 365 * 24 * 60;
// The phone writes events one by one and cannot take them back.
const MAX_SESSIONS_FOR_PHONE = 200;

export function makeCalendarUsecase({
  database,
  clock,
  settings,
}: Dependencies) {
  const access = makeAccessRepository(database);
  const calendars = makeCalendarRepository(database);
  const subscriptions = makeSubscriptionRepository(database);

  function addressOf(secret: string): string {
    return `${settings.publicUrl}/calendars/${secret}/calendar.ics`;
  }

  async function fileOf(activity: ActivityRow): Promise<string> {
    const since = addMinutes(clock(), -HISTORY_MIN);
    const sessions = await calendars.listSince(activity.id, since);
    return toCalendarFile(activity, sessions, clock());
  }

  return {
    async show(key: MembershipKey): Promise<ActivityCalendar> {
      const { activity, membership } = requireVisible(
        await access.find(key.activityId, key.userId),
      );
      const [sessions, secret] = await Promise.all([
        calendars.listUpcoming(activity.id, clock(), MAX_SESSIONS_FOR_PHONE),
        subscriptions.findSecret(key),
      ]);
      return {
        activityName: activity.name,
        sessions: sessions.map(toSession),
        isMember: membership?.state === "active",
        subscriptionUrl: secret ? addressOf(secret) : null,
      };
    },

    async exportFile(key: MembershipKey, invitation?: string): Promise<string> {
      const found = await access.find(key.activityId, key.userId);
      return fileOf(requireVisible(found, invitation).activity);
    },

    async subscribedFile(secret: string): Promise<string> {
      const activity = await subscriptions.findActivity(secret, clock());
      if (!activity) throw notFound(t("calendar:subscriptionEnded"));
      return fileOf(activity);
    },

    /** Under the activity's lock, so that no subscription outlives a removal made meanwhile. */
    subscribe: (key: MembershipKey): Promise<CalendarSubscription> =>
      database.transaction(async (transaction) => {
        requireMember(
          await makeAccessRepository(transaction).lockAndFind(
            key.activityId,
            key.userId,
          ),
        );
        const secret = await makeSubscriptionRepository(
          transaction,
        ).keepOrInsert(key, randomToken());
        return { url: addressOf(secret) };
      }),

    async unsubscribe(key: MembershipKey): Promise<void> {
      requireMember(await access.find(key.activityId, key.userId));
      await subscriptions.remove(key);
    },
  };
}
