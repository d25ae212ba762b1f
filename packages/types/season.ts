import { shiftDate } from "@lednacek/domain/calendarDate";
import {
  MAX_SEASON_YEARS,
  MAX_WEEKLY_RULES,
  type WeeklyRule,
} from "@lednacek/domain/season";
import { t } from "@lednacek/i18n";
import { formatRuleStart } from "@lednacek/i18n/formatActivity";
import { z } from "zod";

import { dateSchema, timeSchema } from "./dateFields";
import { wholeNumberSchema } from "./fields";

const ruleSchema = z.object({
  weekday: wholeNumberSchema({ min: 1, max: 7 }),
  startTime: timeSchema,
  durationMin: wholeNumberSchema({ min: 10, max: 600 }),
});

function refuseRepeats(rules: WeeklyRule[], context: z.RefinementCtx): void {
  const names = rules.map(formatRuleStart);
  for (const [index, name] of names.entries()) {
    if (names.indexOf(name) === index) continue;
    context.addIssue({
      code: "custom",
      path: [index, "startTime"],
      message: t("activity:refusal.repeatedRule", { rule: name }),
    });
  }
}

const seasonDatesSchema = z.object({
  seasonStart: dateSchema,
  seasonEnd: dateSchema,
});

// The dates are compared as soon as both are readable, whatever else is wrong.
const whenDatesAreReadable = {
  path: ["seasonEnd"],
  when: ({ value }: { value: unknown }) =>
    seasonDatesSchema.safeParse(value).success,
};

export const seasonSchema = seasonDatesSchema
  .extend({
    rules: z
      .array(ruleSchema)
      .min(1, t("activity:refusal.noRules"))
      .max(
        MAX_WEEKLY_RULES,
        t("activity:refusal.tooManyRules", { max: MAX_WEEKLY_RULES }),
      )
      .superRefine(refuseRepeats),
  })
  .refine(({ seasonStart, seasonEnd }) => seasonStart <= seasonEnd, {
    ...whenDatesAreReadable,
    error: t("validation:dateOrder"),
  })
  .refine(
    ({ seasonStart, seasonEnd }) =>
      seasonEnd <= shiftDate(seasonStart, MAX_SEASON_YEARS, "year"),
    { ...whenDatesAreReadable, error: t("activity:refusal.seasonTooLong") },
  );

export type SeasonFields = z.infer<typeof seasonSchema>;

export type ActivitySeason = SeasonFields & { seasonId: string };
