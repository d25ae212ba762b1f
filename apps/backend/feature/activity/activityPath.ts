import { idSchema } from "@lednacek/types/fields";
import { z } from "zod";

import { validate } from "../../middleware/validate";

/** For every route under `/activities/:activityId`. */
export const activityPath = validate(
  "param",
  z.object({ activityId: idSchema }),
);
