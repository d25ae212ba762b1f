import { makeFcmAccess, type ServiceAccount } from "./fcmAccess";
import { mayBeAccessFault, parseFcmFailure, toDelivery } from "./fcmFailure";
import { type Delivery, NO_ANSWER, type PushGateway } from "./pushGateway";
import type { PushMessage } from "./pushSender";

export type FcmOptions = ServiceAccount & {
  /** `https://fcm.googleapis.com` */
  url: string;
  projectId: string;
};

const TIMEOUT_MS = 10_000;
// The channel that the app creates.
const CHANNEL_ID = "default";

function requestBody(
  token: string,
  { title, body, data }: PushMessage,
): string {
  return JSON.stringify({
    message: {
      token,
      notification: { title, body },
      // expo-notifications parses this one string and hands the result to the app.
      data: { body: JSON.stringify(data) },
      android: { priority: "high", notification: { channel_id: CHANNEL_ID } },
    },
  });
}

export function makeFcmGateway({
  url,
  projectId,
  ...account
}: FcmOptions): PushGateway {
  const endpoint = new URL(`/v1/projects/${projectId}/messages:send`, url);
  const access = makeFcmAccess(account);
  let pausedUntil = 0;

  async function post(body: string, accessToken: string) {
    const response = await fetch(endpoint, {
      method: "POST",
      headers: {
        authorization: `Bearer ${accessToken}`,
        "content-type": "application/json",
      },
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const pauseSeconds = Number(response.headers.get("retry-after"));
    if (pauseSeconds > 0) pausedUntil = Date.now() + pauseSeconds * 1000;

    const json: unknown = await response.json().catch(() => undefined);
    return { status: response.status, json };
  }

  async function attempt(
    body: string,
    { mayRenew }: { mayRenew: boolean },
  ): Promise<Delivery> {
    const accessToken = await access.accessToken().catch(() => undefined);
    if (!accessToken) return { outcome: "retry", reason: "no access token" };

    const answer = await post(body, accessToken).catch(() => undefined);
    if (!answer) return NO_ANSWER;
    if (answer.status === 200) return { outcome: "sent" };

    const failure = parseFcmFailure(answer.status, answer.json);
    if (!mayRenew || !mayBeAccessFault(failure)) return toDelivery(failure);
    access.discard(accessToken);
    return attempt(body, { mayRenew: false });
  }

  return {
    async deliver(token, message) {
      if (Date.now() < pausedUntil)
        return { outcome: "retry", reason: "asked to wait" };
      return attempt(requestBody(token, message), { mayRenew: true });
    },
  };
}
