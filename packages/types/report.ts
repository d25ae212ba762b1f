import { REPORT_REASONS, REPORT_SUBJECTS } from "@lednacek/domain/report";
import { t } from "@lednacek/i18n";
import { z } from "zod";

import { idSchema, paragraphsSchema } from "./fields";
import { joinSchema } from "./membership";

export const REPORT_DETAILS_LENGTH = 500;

export const reportSchema = z
  .object({
    subject: z.enum(REPORT_SUBJECTS),
    subjectId: idSchema,
    reason: z.enum(REPORT_REASONS, t("report:reasonRequired")),
    details: paragraphsSchema({ min: 0, max: REPORT_DETAILS_LENGTH }).default(
      "",
    ),
    invitation: joinSchema.shape.invitation,
  })
  .refine(({ reason, details }) => reason !== "other" || details !== "", {
    path: ["details"],
    error: t("report:detailsRequired"),
  });
export type Report = z.infer<typeof reportSchema>;
