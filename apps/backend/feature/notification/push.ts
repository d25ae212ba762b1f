import { pushScreenSchema } from "@lednacek/types/notification";
import { z } from "zod";

/** Says who should hear of something. The phones are looked up only when it is sent. */
export const pushSchema = z.object({
  activityId: z.string(),
  /** A join request goes to the administrators, a decision to `onlyUserId`, the rest to all. */
  kind: z.enum([
    "notice",
    "joinRequest",
    "joinDecision",
    "sessionChange",
    "reminder",
  ]),
  title: z.string(),
  body: z.string(),
  screen: pushScreenSchema,
  exceptUserId: z.string().optional(),
  onlyUserId: z.string().optional(),
  /** The push is dropped if this session starts or is cancelled while it waits. */
  onlyBeforeSessionId: z.string().optional(),
});

export type Push = z.infer<typeof pushSchema>;

/** A waiting push is dropped with the account of the user whose id it holds. */
export function userNamedIn(push: Push): string | undefined {
  return push.onlyUserId ?? push.exceptUserId;
}
