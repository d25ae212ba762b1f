import { PUSH_PLATFORMS } from "@lednacek/domain/vocabulary";
import { z } from "zod";

import { idSchema } from "./fields";

export const pushTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1000}$/),
  platform: z.enum(PUSH_PLATFORMS),
});

/** The screen that a tap on a push opens. It travels as the push's data, so it is flat text. */
export const pushScreenSchema = z.union([
  z.object({ name: z.literal("Home") }),
  z.object({
    name: z.enum(["Activity", "Members", "Notices"]),
    activityId: idSchema,
  }),
  z.object({
    name: z.literal("Session"),
    activityId: idSchema,
    sessionId: z.string(),
  }),
]);
