import type { Mark, Score } from "@lednacek/domain/consistency";
import type { Point } from "@lednacek/domain/distance";
import type { SeasonDates } from "@lednacek/domain/season";
import type {
  ActivityKind,
  AttendanceSource,
} from "@lednacek/domain/vocabulary";
import { z } from "zod";

import { idSchema } from "./fields";

/** A scheduled meeting. Its times are Prague times with their offset. */
export type Session = {
  id: string;
  startsAt: string;
  endsAt: string;
  /** Check-in is possible from `opensAt` to `closesAt`, both inclusive. */
  opensAt: string;
  closesAt: string;
  placeName: string;
  oneOff: boolean;
  /** Null unless the session is cancelled. */
  cancelReason: string | null;
};

/** A session as one user sees it. */
export type OwnSession = Session & { attended: boolean };

/** Left out, it is the last season that has begun. */
export const seasonQuerySchema = z.object({ seasonId: idSchema.optional() });

export type Season = SeasonDates & { id: string };

/** The season that an answer is about, and all that can be asked for, earliest first. */
export type SeasonChoice = { season: Season; seasons: Season[] };

export type MarkedSession = OwnSession & { mark: Mark };

/** A whole season, with what each session means for the user's own score. */
export type SeasonSessions = SeasonChoice & {
  sessions: MarkedSession[];
  score: Score;
  canManage: boolean;
};

export type Presence = {
  source: AttendanceSource;
  confirmedAt: string;
  /** The administrator who recorded it. Null for a check-in, and once their account is gone. */
  recordedBy: string | null;
};

export type SessionMember = {
  userId: string;
  displayName: string;
  isOwn: boolean;
  presence: Presence | null;
};

export type SessionDetail = OwnSession &
  Point & {
    activityName: string;
    kind: ActivityKind;
    radiusM: number;
    hasOwnPin: boolean;
    waterC: number | null;
    archived: boolean;
    canManage: boolean;
    attendeeCount: number;
    /** Administrators get everybody. A member gets those present, and after the day only themselves. */
    members: SessionMember[];
  };
