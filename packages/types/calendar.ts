import type { Session } from "./session";

export type ActivityCalendar = {
  activityName: string;
  /** The nearest sessions that are not cancelled, for writing to the phone's calendar. */
  sessions: Session[];
  /** Only members can subscribe. */
  isMember: boolean;
  subscriptionUrl: string | null;
};

export type CalendarSubscription = { url: string };
