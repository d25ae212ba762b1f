import { bodyOf, type Client } from "@lednacek/dev/testing/client";
import { activityFields } from "@lednacek/dev/testing/clubs";
import type { Activity } from "@lednacek/types/activity";

type Identified = { id: string };

export const saturdayAt = (startTime: string) => ({
  weekday: 6,
  startTime,
  durationMin: 60,
});

export function edit(organizer: Client, activity: Identified, changes = {}) {
  return organizer.put(`/activities/${activity.id}`, activityFields(changes));
}

export function addOneOff(
  organizer: Client,
  activity: Identified,
  date: string,
) {
  const slot = { date, startTime: "10:00", durationMin: 90 };
  return bodyOf(organizer.post(`/activities/${activity.id}/sessions`, slot));
}

/** `["2027-01-09 08:00", …]` */
export function nextStarts({ nextSessions }: Activity): string[] {
  return nextSessions.map(({ startsAt }) =>
    startsAt.slice(0, 16).replace("T", " "),
  );
}
