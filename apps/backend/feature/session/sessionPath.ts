import { idSchema } from "@lednacek/types/fields";
import { z } from "zod";

import { validate } from "../../middleware/validate";

/** A session, and the activity whose id its own begins with. */
export type SessionAddress = { activityId: string; sessionId: string };

const sessionSchema = z
  .string()
  .regex(/^[\da-f-]{36}_\d{4}-\d\d-\d\d_\d{4}$/)
  .transform((sessionId) => ({ activityId: sessionId.slice(0, 36), sessionId }))
  .pipe(z.object({ activityId: idSchema, sessionId: z.string() }));

/** For every route under `/sessions/:session`. */
export const sessionPath = validate(
  "param",
  z.object({ session: sessionSchema }),
);

export const sessionMemberPath = validate(
  "param",
  z.object({ session: sessionSchema, userId: idSchema }),
);
