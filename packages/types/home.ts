import type { CalendarDate } from "@lednacek/domain/calendarDate";
import type { Score } from "@lednacek/domain/consistency";
import type {
  ActivityKind,
  MembershipState,
  Role,
} from "@lednacek/domain/vocabulary";

import type { OwnSession } from "./session";

export type HomeActivity = {
  id: string;
  name: string;
  kind: ActivityKind;
  placeName: string;
  lat: number;
  lng: number;
  archived: boolean;
  role: Role;
  /** "active" or "pending". An applicant gets no sessions, score or counts. */
  state: MembershipState;
  /** In order, from today's first up to the next one that has yet to open. */
  sessions: OwnSession[];
  score: Score;
  /** Whether the user came to each of the last sessions that count, oldest first. */
  recentAttendance: boolean[];
  unreadNotices: number;
  /** Zero unless the user can decide them. */
  waitingRequests: number;
  /** The last day of the newest season. */
  seasonEnd: CalendarDate;
};

export type Home = { activities: HomeActivity[] };
