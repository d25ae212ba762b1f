import { createPublicKey } from "node:crypto";

import { jwtVerify } from "jose";
import { expect, it } from "vitest";

import { HANG_UP, inTurn, json } from "../../test/localServer";
import { passMinutes } from "../../test/passMinutes";
import {
  ACCEPTED,
  appleKeys,
  IPHONE,
  MESSAGE,
  makeSender,
  startApns,
} from "./localGateways";

const SETTLED = { deadTokens: [], retryTokens: [] };
const DEAD = { deadTokens: ["a1b2c3"], retryTokens: [] };
const RETRY = { deadTokens: [], retryTokens: ["a1b2c3"] };

const refusal = (status, reason) => json({ reason }, status);

async function appleAnswering(...answers) {
  const { options, requests } = await startApns(inTurn(...answers));
  const { sender, log } = makeSender({ apns: options });
  const push = (phone = IPHONE) => sender.send([phone], MESSAGE);
  const providerTokens = () =>
    new Set(requests.map(({ headers }) => headers.authorization));
  return { push, requests, log, providerTokens };
}

it("posts an alert for the app to the phone's address", async () => {
  const { push, requests } = await appleAnswering(ACCEPTED);

  expect(await push()).toEqual(SETTLED);
  expect(requests).toMatchObject([
    {
      method: "POST",
      path: "/3/device/a1b2c3",
      headers: {
        "apns-topic": "cz.example.app",
        "apns-push-type": "alert",
        "apns-priority": "10",
      },
    },
  ]);
});

it("puts the screen to open in a top-level body object", async () => {
  const { push, requests } = await appleAnswering(ACCEPTED);

  await push();

  expect(JSON.parse(requests[0].body)).toEqual({
    aps: {
      alert: { title: "Otužilci Podolí", body: "Zítra už v 7:30" },
      sound: "default",
    },
    body: { screen: "Notices", activityId: "a1" },
  });
});

it("signs its provider token with the team's key", async () => {
  const { push, requests } = await appleAnswering(ACCEPTED);

  await push();

  const token = requests[0].headers.authorization.replace("bearer ", "");
  const verified = await jwtVerify(token, createPublicKey(appleKeys.publicKey));
  expect(verified).toMatchObject({
    protectedHeader: { alg: "ES256", kid: "KEY123" },
    payload: { iss: "TEAM123", iat: expect.any(Number) },
  });
});

it("keeps its provider token for more than 20 minutes", async () => {
  const { push, providerTokens } = await appleAnswering(ACCEPTED);
  await push();
  passMinutes(21);

  await push();

  expect(providerTokens().size).toBe(1);
});

it("renews its provider token within the hour", async () => {
  const { push, providerTokens } = await appleAnswering(ACCEPTED);
  await push();
  passMinutes(59);

  await push();

  expect(providerTokens().size).toBe(2);
});

it("sends again with a new provider token after ExpiredProviderToken", async () => {
  const expired = refusal(403, "ExpiredProviderToken");
  const { push, providerTokens, log } = await appleAnswering(expired, ACCEPTED);

  await push();

  expect(providerTokens().size).toBe(2);
  expect(log).toEqual([]);
});

it("tries only one new provider token", async () => {
  const { push, requests } = await appleAnswering(
    refusal(403, "ExpiredProviderToken"),
  );

  expect(await push()).toEqual(SETTLED);
  expect(requests).toHaveLength(2);
});

it.each(["Unregistered", "ExpiredToken"])(
  "drops the token on 410 %s",
  async (reason) => {
    const { push } = await appleAnswering(refusal(410, reason));

    expect(await push()).toEqual(DEAD);
  },
);

it("drops a token that is not hexadecimal without sending it", async () => {
  const { push, requests } = await appleAnswering(ACCEPTED);

  const { deadTokens } = await push({ ...IPHONE, token: "not a token" });

  expect(deadTokens).toEqual(["not a token"]);
  expect(requests).toEqual([]);
});

it.each([
  [400, "BadDeviceToken"],
  [400, "DeviceTokenNotForTopic"],
  [403, "Forbidden"],
  [403, "InvalidProviderToken"],
  [413, "PayloadTooLarge"],
])("only logs %d %s, and keeps the token", async (status, reason) => {
  const { push, log } = await appleAnswering(refusal(status, reason));

  expect(await push()).toEqual(SETTLED);
  expect(log[0].failures).toEqual({ [`ios: ${status} ${reason}`]: 1 });
});

it.each([
  [429, "TooManyRequests"],
  [429, "TooManyProviderTokenUpdates"],
  [500, "InternalServerError"],
  [503, "ServiceUnavailable"],
])("leaves %d %s for a later retry", async (status, reason) => {
  const { push, requests } = await appleAnswering(refusal(status, reason));

  expect(await push()).toEqual(RETRY);
  expect(requests).toHaveLength(1);
});

it("connects anew for the retry after a broken connection", async () => {
  const { push } = await appleAnswering(HANG_UP, ACCEPTED);

  expect([await push(), await push()]).toEqual([RETRY, SETTLED]);
});

it("sends nothing to a gateway whose certificate it does not trust", async () => {
  const { options, requests } = await startApns();
  const { sender } = makeSender({ apns: { ...options, ca: undefined } });

  expect(await sender.send([IPHONE], MESSAGE)).toEqual(RETRY);
  expect(requests).toEqual([]);
});
