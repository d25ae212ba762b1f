import type { Context } from "hono";

import type { SignedInContext } from "../../middleware/signedIn";
import type { MembershipKey } from "./membershipRepository";

type ActivityContext = Context<
  SignedInContext,
  string,
  { out: { param: { activityId: string } } }
>;

/** Names the caller in the activity of the request's path. */
export function ownMembershipKey(context: ActivityContext): MembershipKey {
  const { activityId } = context.req.valid("param");
  return { activityId, userId: context.var.caller.id };
}
