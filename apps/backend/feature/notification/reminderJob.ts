import {
  addMinutes,
  toPragueDate,
  toPragueTime,
} from "@lednacek/domain/pragueTime";
import {
  isReminderDue,
  LONGEST_REMINDER_LEAD_MIN,
} from "@lednacek/domain/reminder";
import { t } from "@lednacek/i18n";
import { formatAtTime, formatRelativeDay } from "@lednacek/i18n/formatDate";

import type { Dependencies } from "../../dependencies";
import { scheduledJob } from "../../infra/jobs/job";
import { notifyMembers } from "./notifyMembers";
import type { Push } from "./push";
import {
  makeReminderRepository,
  type SessionToRemind,
} from "./reminderRepository";

function reminderPush(session: SessionToRemind, now: Date): Push {
  const { id: sessionId, activityId } = session;
  const startsAt = toPragueTime(session.startsAt);
  return {
    activityId,
    kind: "reminder",
    title: session.activityName,
    body: t("notification:reminder", {
      day: formatRelativeDay(startsAt, toPragueDate(now)),
      atTime: formatAtTime(startsAt),
      place: session.placeName,
    }),
    screen: { name: "Session", activityId, sessionId },
    onlyBeforeSessionId: sessionId,
  };
}

async function queueDueReminders({
  database,
  clock,
}: Dependencies): Promise<void> {
  const now = clock();
  const until = addMinutes(now, LONGEST_REMINDER_LEAD_MIN);
  const upcoming = await makeReminderRepository(database).listUnreminded(
    now,
    until,
  );
  const due = upcoming.filter(({ startsAt }) => isReminderDue(startsAt, now));

  for (const session of due) {
    await database.transaction(async (transaction) => {
      if (await makeReminderRepository(transaction).claim(session.id, now))
        await notifyMembers(transaction, reminderPush(session, now));
    });
  }
}

export const reminderJob = scheduledJob(
  "queueReminders",
  "*/5 * * * *",
  queueDueReminders,
);
