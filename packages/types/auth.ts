import { t } from "@lednacek/i18n";
import { z } from "zod";

import { dateSchema } from "./dateFields";
import { emailSchema, lineSchema, orEmpty } from "./fields";
import type { User } from "./user";

const PASSWORD_LENGTH = { min: 8, max: 200 };

const passwordSchema = z
  .string()
  .min(1, t("validation:required"))
  .max(
    PASSWORD_LENGTH.max,
    t("validation:tooLong", { max: PASSWORD_LENGTH.max }),
  )
  .normalize();

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
export type SignInRequest = z.infer<typeof signInSchema>;

export const registrationSchema = z.object({
  displayName: lineSchema({ min: 2, max: 50 }),
  birthDate: dateSchema,
  email: emailSchema,
  password: passwordSchema.min(
    PASSWORD_LENGTH.min,
    t("validation:tooShort", { count: PASSWORD_LENGTH.min }),
  ),
  guardianContact: orEmpty(emailSchema),
});
export type Registration = z.infer<typeof registrationSchema>;

export type SignedIn = { token: string; user: User };
