import { REPORT_REASONS, REPORT_SUBJECTS } from "@lednacek/domain/vocabulary";
import { t } from "@lednacek/i18n";
import { z } from "zod";

import { idSchema, paragraphsSchema } from "./fields";
import { invitationSchema } from "./invitation";

export const REPORT_DETAILS_LENGTH = 500;

export const reportSchema = z
  .object({
    subject: z.enum(REPORT_SUBJECTS),
    subjectId: idSchema,
    reason: z.enum(REPORT_REASONS, t("report:refusal.reasonRequired")),
    details: paragraphsSchema({ min: 0, max: REPORT_DETAILS_LENGTH }).default(
      "",
    ),
    invitation: invitationSchema.shape.invitation,
  })
  .refine(({ reason, details }) => reason !== "other" || details !== "", {
    path: ["details"],
    error: t("report:refusal.detailsRequired"),
  });
export type Report = z.infer<typeof reportSchema>;
