import {
  ACTIVITY_KINDS,
  type MembershipState,
  type Role,
  VISIBILITIES,
} from "@lednacek/domain/vocabulary";
import { z } from "zod";

import {
  idSchema,
  latitudeSchema,
  lineSchema,
  longitudeSchema,
  orEmpty,
  paragraphsSchema,
  wholeNumberSchema,
} from "./fields";
import { pinSchema } from "./pin";
import { type ActivitySeason, seasonSchema } from "./season";
import type { OwnSession } from "./session";

export const MAX_DESCRIPTION_LENGTH = 1000;

export const ACTIVITY_DEFAULTS = {
  radiusM: 200,
  checkInBeforeMin: 30,
  checkInAfterMin: 60,
};

export const radiusSchema = wholeNumberSchema({ min: 50, max: 1000 });
const windowSchema = wholeNumberSchema({ min: 0, max: 240 });

const settingsSchema = seasonSchema.safeExtend({
  name: lineSchema({ min: 3, max: 60 }),
  kind: z.enum(ACTIVITY_KINDS),
  kindLabel: orEmpty(lineSchema({ min: 1, max: 30 })),
  description: paragraphsSchema({
    min: 0,
    max: MAX_DESCRIPTION_LENGTH,
  }).default(""),
  visibility: z.enum(VISIBILITIES),
  /** Left out, a new activity shows in Discover and an edited one stays as it is. */
  listed: z.boolean().optional(),
  placeName: lineSchema({ min: 1, max: 100 }),
  radiusM: radiusSchema.default(ACTIVITY_DEFAULTS.radiusM),
  checkInBeforeMin: windowSchema.default(ACTIVITY_DEFAULTS.checkInBeforeMin),
  checkInAfterMin: windowSchema.default(ACTIVITY_DEFAULTS.checkInAfterMin),
  /** The season that an edit's dates and rules are for. Left out, the one in play. */
  seasonId: idSchema.optional(),
});

export const activitySchema = settingsSchema.safeExtend({
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const newActivitySchema = activitySchema.safeExtend({
  /** The app makes the id, so that a repeated request makes no second activity. */
  id: idSchema.optional(),
});

/** The editor holds both coordinates in one field. */
export const activityFormSchema = settingsSchema.safeExtend({ pin: pinSchema });

export type ActivityFields = z.infer<typeof activitySchema>;
export type NewActivity = z.infer<typeof newActivitySchema>;

/** An activity as one user sees it, with the season in play. */
export type Activity = ActivityFields &
  ActivitySeason & {
    id: string;
    listed: boolean;
    archived: boolean;
    createdAt: string;
    /** Null once the owner's account is gone. */
    ownerId: string | null;
    /** A season that is ready to follow the one in play. */
    nextSeason: ActivitySeason | null;
    nextSessions: OwnSession[];
    memberCount: number;
    /** Requests that wait for a decision. Zero for all but administrators. */
    requestCount: number;
    membership: { role: Role; state: MembershipState } | null;
    /** Joining would send this user's request to the administrators. */
    joinNeedsApproval: boolean;
  };
