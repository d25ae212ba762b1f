import { createPrivateKey } from "node:crypto";

import { SignJWT } from "jose";
import { z } from "zod";

/** `token_uri`, `client_email` and `private_key` of the service account's JSON file. */
export type ServiceAccount = {
  tokenUrl: string;
  clientEmail: string;
  privateKey: string;
};

const SCOPE = "https://www.googleapis.com/auth/firebase.messaging";
const TIMEOUT_MS = 10_000;
const RENEW_EARLY_SECONDS = 60;

const grantSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

export function makeFcmAccess({
  tokenUrl,
  clientEmail,
  privateKey,
}: ServiceAccount) {
  const key = createPrivateKey(privateKey);
  let held: { accessToken: string; renewAt: number } | undefined;
  let renewal: Promise<string> | undefined;

  async function renew(): Promise<string> {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setExpirationTime("1h")
      .setIssuedAt()
      .sign(key);
    const response = await fetch(tokenUrl, {
      method: "POST",
      body: new URLSearchParams({
        grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
        assertion,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });

    const grant = grantSchema.parse(await response.json());
    held = {
      accessToken: grant.access_token,
      renewAt: Date.now() + (grant.expires_in - RENEW_EARLY_SECONDS) * 1000,
    };
    return held.accessToken;
  }

  return {
    /** Pushes that go out together wait for the same renewal. */
    async accessToken(): Promise<string> {
      if (held && Date.now() < held.renewAt) return held.accessToken;
      renewal ??= renew().finally(() => {
        renewal = undefined;
      });
      return renewal;
    },

    discard(accessToken: string): void {
      if (held?.accessToken === accessToken) held = undefined;
    },
  };
}
