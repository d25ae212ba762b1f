import { applicationId } from "expo-application";
import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";

import type { Device } from "../Device";
import { within } from "./within";

const ENDPOINTS = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

// The library sets no limit, and on Android neither does the system.
const EXCHANGE_TIMEOUT_MS = 15_000;

export function makeGoogle(clientId: string): Device["google"] {
  // One slash: Google refuses a redirect that has a host.
  const client = { clientId, redirectUri: `${applicationId}:/oauthredirect` };

  return {
    async getIdToken() {
      const request = new AuthRequest({
        ...client,
        scopes: ["openid", "email", "profile"],
        prompt: Prompt.SelectAccount,
      });
      const code = await askForCode(request);
      if (!code) return null;

      const extraParams = { code_verifier: request.codeVerifier ?? "" };
      const tokens = await within(
        EXCHANGE_TIMEOUT_MS,
        exchangeCodeAsync({ ...client, code, extraParams }, ENDPOINTS),
      );
      if (!tokens?.idToken) throw new Error("Google sent no ID token.");
      return tokens.idToken;
    },
  };
}

async function askForCode(request: AuthRequest): Promise<string | undefined> {
  const result = await request.promptAsync(ENDPOINTS);
  if (result.type === "error" && result.params.error !== "access_denied") {
    throw new Error(`Google refused the sign-in: ${result.error?.code}`);
  }
  return result.type === "success" ? result.params.code : undefined;
}
