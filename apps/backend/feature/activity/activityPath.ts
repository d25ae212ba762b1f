import { idSchema } from "@lednacek/types/fields";
import { invitationSchema } from "@lednacek/types/invitation";
import { z } from "zod";

import { validate } from "../../middleware/validate";

/** For every route under `/activities/:activityId`. */
export const activityPath = validate(
  "param",
  z.object({ activityId: idSchema }),
);

export const invitationQuery = validate("query", invitationSchema);
