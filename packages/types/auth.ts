import { t } from "@lednacek/i18n";
import { z } from "zod";

import { dateSchema } from "./dateFields";
import { emailSchema, orEmpty } from "./fields";
import { nameSchema, type User } from "./user";

const PASSWORD_LENGTH = { min: 8, max: 200 };
const MAX_ID_TOKEN_LENGTH = 8192;
export const RESET_CODE_LENGTH = 8;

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

const newPasswordSchema = passwordSchema.min(
  PASSWORD_LENGTH.min,
  t("validation:tooShort", { count: PASSWORD_LENGTH.min }),
);

/** What every new user tells us, however they sign in. */
export const newcomerSchema = nameSchema.extend({
  birthDate: dateSchema,
  guardianContact: orEmpty(emailSchema),
});
export type Newcomer = z.infer<typeof newcomerSchema>;

export const registrationSchema = newcomerSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});
export type Registration = z.infer<typeof registrationSchema>;

/** The token alone signs in. With a name and birth date it also registers. */
export const googleSignInSchema = newcomerSchema
  .partial({ displayName: true, birthDate: true })
  .extend({ idToken: z.string().min(1).max(MAX_ID_TOKEN_LENGTH) });
export type GoogleSignInRequest = z.infer<typeof googleSignInSchema>;

export const mailRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((typed) => typed.replace(/\D/g, ""))
    .length(RESET_CODE_LENGTH, t("account:refusal.codeShape")),
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export type SignedIn = { token: string; user: User };

/** Somebody whom Google knows and we do not yet, with the name that Google suggests. */
export type GoogleNewcomer = { needsProfile: true; displayName: string };
