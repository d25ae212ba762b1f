import type { GoogleVerifier } from "@lednacek/backend/infra/google/googleVerifier";
import { z } from "zod";

const identitySchema = z.object({
  subject: z.string().min(1),
  email: z.email(),
  name: z.string().optional(),
});

/** Accepts the token `JSON.stringify({ subject, email, name })` and refuses any other. */
export function makeStandInGoogleVerifier(): GoogleVerifier {
  return {
    async verify(idToken) {
      try {
        const identity = identitySchema.parse(JSON.parse(idToken));
        return { outcome: "verified", ...identity };
      } catch {
        return { outcome: "refused" };
      }
    },
  };
}
