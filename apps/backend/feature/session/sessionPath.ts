import { idSchema } from "@lednacek/types/fields";
import { z } from "zod";

import { validate } from "../../middleware/validate";

/** A session, and the activity whose id its own begins with. */
export type SessionAddress = { activityId: string; sessionId: string };

const sessionIdSchema = z.templateLiteral([
  z.uuid(),
  z.string().regex(/_\d{4}-\d\d-\d\d_\d{4}/),
]);

function withActivityId<Path extends { sessionId: string }>(
  path: Path,
): Path & SessionAddress {
  return {
    ...path,
    activityId: path.sessionId.slice(0, path.sessionId.indexOf("_")),
  };
}

/** For every route under `/sessions/:sessionId`. */
export const sessionPath = validate(
  "param",
  z.object({ sessionId: sessionIdSchema }).transform(withActivityId),
);

export const sessionMemberPath = validate(
  "param",
  z
    .object({ sessionId: sessionIdSchema, userId: idSchema })
    .transform(withActivityId),
);
