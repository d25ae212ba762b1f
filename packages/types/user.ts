import type { CalendarDate } from "@lednacek/domain/calendarDate";
import type { UserStatus } from "@lednacek/domain/vocabulary";
import { z } from "zod";

import { emailSchema, lineSchema } from "./fields";

export const nameSchema = z.object({
  displayName: lineSchema({ min: 2, max: 50 }),
});

const togglesSchema = z.object({
  notifyNotices: z.boolean(),
  notifyReminders: z.boolean(),
  notifySessionChanges: z.boolean(),
  notifyJoinDecisions: z.boolean(),
  notifyJoinRequests: z.boolean(),
});

export const NOTIFICATION_TOGGLES = togglesSchema.keyof().options;

export const profileChangesSchema = nameSchema
  .extend(togglesSchema.shape)
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const guardianContactSchema = z.object({ guardianContact: emailSchema });

export type GuardianState = "waiting" | "approved" | "declined" | "withdrawn";

/** What only the user themselves may see. */
export type User = z.infer<typeof togglesSchema> & {
  id: string;
  email: string;
  displayName: string;
  birthDate: CalendarDate;
  status: UserStatus;
  guardianContact: string | null;
  /** Null exactly when the user is 16 or over. */
  guardianState: GuardianState | null;
  /** A guardian who has once approved cannot be exchanged for another. */
  guardianFixed: boolean;
  /** The guardian let the link run out unanswered. Only `/me` itself tells. */
  guardianLinkExpired?: boolean;
  /** What this sign-in has registered. Only `/me` itself tells. */
  pushToken?: string | null;
};

/** An activity that loses its owner when the account is deleted. */
export type OwnedActivity = {
  id: string;
  name: string;
  /** What becomes of it unless it is handed over. */
  fate: "archived" | "deleted";
  /** Whether some member could take it over. */
  canHandOver: boolean;
};
