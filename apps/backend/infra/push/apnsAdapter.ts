import apn, { type ResponseFailure } from "@parse/node-apn";

import {
  type Delivery,
  failedWith,
  NO_ANSWER,
  type PushGateway,
} from "./pushGateway";
import type { PushMessage } from "./pushSender";

export type ApnsOptions = {
  /** `https://api.push.apple.com`, or `https://api.sandbox.push.apple.com` for development builds. */
  url: string;
  /** The text of the .p8 file. */
  privateKey: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  /** Certificates to trust in place of Node's own. */
  ca?: string[];
};

const DEVICE_TOKEN = /^[0-9a-f]+$/i;

function toDelivery({ status, response }: ResponseFailure): Delivery {
  if (status === 410) return { outcome: "dead" };
  // After a timeout node-apn can put a word here.
  if (typeof status !== "number") return NO_ANSWER;
  return failedWith(status, response?.reason);
}

export function makeApnsGateway({
  url,
  privateKey,
  keyId,
  teamId,
  bundleId,
  ca,
}: ApnsOptions): PushGateway {
  const { hostname, port } = new URL(url);
  const provider = new apn.Provider({
    address: hostname,
    port: Number(port || 443),
    ca,
    token: { key: privateKey, keyId, teamId },
    // node-apn would repeat a 429 or a 5xx at once, where Apple asks for a pause.
    connectionRetryLimit: 0,
    requestTimeout: 10_000,
  });

  async function post(
    token: string,
    { title, body, data }: PushMessage,
  ): Promise<ResponseFailure | undefined> {
    const notification = new apn.Notification({
      topic: bundleId,
      pushType: "alert",
      alert: { title, body },
      sound: "default",
      // expo-notifications hands the app a top-level `body` object and nothing else.
      payload: { body: data },
    });
    const { failed } = await provider.send(notification, token);
    return failed[0];
  }

  return {
    async deliver(token, message) {
      // The token comes from a phone and becomes a part of the request's path.
      if (!DEVICE_TOKEN.test(token)) return { outcome: "dead" };

      let failure = await post(token, message);
      // On this answer node-apn has already signed a new provider token.
      if (failure?.error?.message === "ExpiredProviderToken") {
        failure = await post(token, message);
      }
      return failure ? toDelivery(failure) : { outcome: "sent" };
    },

    close() {
      // Not waited for: its callback never comes once the connection has broken.
      provider.shutdown();
    },
  };
}
