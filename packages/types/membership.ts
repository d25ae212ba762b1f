import type { MembershipState, Role } from "@lednacek/domain/vocabulary";
import { z } from "zod";

import { idSchema } from "./fields";

export const roleChangeSchema = z.object({ role: z.enum(["admin", "member"]) });
export type RoleChange = z.infer<typeof roleChangeSchema>;

export const transferSchema = z.object({ userId: idSchema });

export type Membership = {
  activityId: string;
  userId: string;
  role: Role;
  state: MembershipState;
  /** The moment of last becoming active. Null unless the membership is active. */
  joinedAt: string | null;
};

export type Member = {
  userId: string;
  displayName: string;
  role: Role;
  joinedAt: string;
};

export type JoinRequest = {
  userId: string;
  displayName: string;
  requestedAt: string;
  /** The applicant was removed or rejected before. */
  turnedAwayBefore: boolean;
};

export type MemberList = {
  activityName: string;
  /** The reader's own role. */
  role: Role;
  archived: boolean;
  members: Member[];
  /** Empty unless the reader is an administrator. */
  requests: JoinRequest[];
};
