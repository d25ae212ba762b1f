import {
  createRemoteJWKSet,
  errors,
  type JWTVerifyGetKey,
  jwtVerify,
} from "jose";
import { z } from "zod";

import type { GoogleVerifier } from "./googleVerifier";

const ISSUERS = ["accounts.google.com", "https://accounts.google.com"];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().min(1).toLowerCase(),
  email_verified: z.literal(true),
  name: z.string().optional(),
});

const KEYS_UNAVAILABLE = new Error("Google's keys could not be fetched");

/** Tells a token that names no key of Google's from a failure to get the keys. */
function makeKeyFinder(keysUrl: string): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(keysUrl));

  return (header, token) =>
    keys(header, token).catch((error: unknown) => {
      const isTokenAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenAtFault ? error : KEYS_UNAVAILABLE;
    });
}

export function makeGoogleVerifier({
  clientIds,
  keysUrl,
}: {
  clientIds: string[];
  keysUrl: string;
}): GoogleVerifier {
  const findKey = makeKeyFinder(keysUrl);

  return {
    async verify(idToken) {
      if (clientIds.length === 0) return { outcome: "refused" };

      try {
        const { payload } = await jwtVerify(idToken, findKey, {
          algorithms: ["RS256"],
          issuer: ISSUERS,
          audience: clientIds,
          requiredClaims: ["exp"],
        });
        const { sub, email, name } = claimsSchema.parse(payload);
        return { outcome: "verified", subject: sub, email, name };
      } catch (error) {
        return {
          outcome: error === KEYS_UNAVAILABLE ? "unavailable" : "refused",
        };
      }
    },
  };
}
