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
import { makeChangeActivity } from "../activity/changeActivity";
import { toSession } from "../session/sessionView";
import { toCalendarFile } from "./calendarFile";
import { makeCalendarRepository } from "./calendarRepository";
import { makeSubscriptionRepository } from "./subscriptionRepository";

const HISTORY_MIN = 365 * 24 * 60;
// The phone writes events one by one and cannot take them back.
const MAX_SESSIONS_FOR_PHONE = 200;

export function makeCalendarUsecase(dependencies: Dependencies) {
  const { database, clock, settings } = dependencies;
  const changeActivity = makeChangeActivity(dependencies);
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
    async read(
      userId: string,
      activityId: string,
      invitation?: string,
    ): Promise<ActivityCalendar> {
      const { activity, membership } = requireVisible(
        await access.find(activityId, userId),
        invitation,
      );
      const [sessions, secret] = await Promise.all([
        calendars.listUpcoming(activity.id, clock(), MAX_SESSIONS_FOR_PHONE),
        subscriptions.findSecret({ activityId, userId }),
      ]);
      return {
        activityName: activity.name,
        sessions: sessions.map(toSession),
        isMember: membership?.state === "active",
        subscriptionUrl: secret ? addressOf(secret) : null,
      };
    },

    async file(
      userId: string,
      activityId: string,
      invitation?: string,
    ): Promise<string> {
      const found = await access.find(activityId, userId);
      return fileOf(requireVisible(found, invitation).activity);
    },

    async subscribedFile(secret: string): Promise<string> {
      const activity = await subscriptions.findActivity(secret, clock());
      if (!activity) throw notFound(t("calendar:refusal.subscriptionEnded"));
      return fileOf(activity);
    },

    /** Under the activity's lock, so that no subscription outlives a removal made meanwhile. */
    subscribe: (
      userId: string,
      activityId: string,
    ): Promise<CalendarSubscription> =>
      changeActivity(userId, activityId, async (change) => {
        requireMember(change.access);
        const secret = await makeSubscriptionRepository(
          change.transaction,
        ).keepOrInsert({ activityId, userId }, randomToken());
        return { url: addressOf(secret) };
      }),

    async unsubscribe(userId: string, activityId: string): Promise<void> {
      requireMember(await access.find(activityId, userId));
      await subscriptions.remove({ activityId, userId });
    },
  };
}
