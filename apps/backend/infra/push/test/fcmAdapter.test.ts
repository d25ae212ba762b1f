import { expect, it } from "vitest";

import { HANG_UP, inTurn, json } from "../../test/localServer";
import { passMinutes } from "../../test/passMinutes";
import {
  ACCEPTED,
  ANDROID,
  MESSAGE,
  makeSender,
  startFcm,
} from "./localGateways";

const SETTLED = { deadTokens: [], retryTokens: [] };
const DEAD = { deadTokens: ["fcm:token-1"], retryTokens: [] };
const RETRY = { deadTokens: [], retryTokens: ["fcm:token-1"] };
const WAIT_TWO_MINUTES = { status: 503, headers: { "retry-after": "120" } };

function refusal(code, errorCode, message = "") {
  const type = "type.googleapis.com/google.firebase.fcm.v1.FcmError";
  const details = [{ "@type": type, errorCode }];
  return json({ error: { code, message, details } }, code);
}

function violation(field) {
  const type = "type.googleapis.com/google.rpc.BadRequest";
  const details = [{ "@type": type, fieldViolations: [{ field }] }];
  return json({ error: { status: "INVALID_ARGUMENT", details } }, 400);
}

const withoutDetails = (code, status) =>
  json({ error: { code, status } }, code);

async function googleAnswering(...answers) {
  const { options, requests } = await startFcm(inTurn(...answers));
  const { sender, log } = makeSender({ fcm: options });
  return { push: () => sender.send([ANDROID], MESSAGE), requests, log };
}

it("posts to the project with an access token", async () => {
  const { push, requests } = await googleAnswering(ACCEPTED);

  expect(await push()).toEqual(SETTLED);
  expect(requests).toMatchObject([
    {
      method: "POST",
      path: "/v1/projects/club/messages:send",
      headers: { authorization: "Bearer access-1" },
    },
  ]);
});

it("sends the text on the app's channel, and the screen as one JSON string", async () => {
  const { push, requests } = await googleAnswering(ACCEPTED);

  await push();

  expect(JSON.parse(requests[0].body).message).toEqual({
    token: "fcm:token-1",
    notification: { title: "Otužilci Podolí", body: "Zítra už v 7:30" },
    data: { body: '{"screen":"Notices","activityId":"a1"}' },
    android: { priority: "high", notification: { channel_id: "default" } },
  });
});

it.each([
  ["404 UNREGISTERED", refusal(404, "UNREGISTERED")],
  ["a 400 whose violation names it", violation("message.token")],
  [
    "a 400 whose message blames it",
    refusal(
      400,
      "INVALID_ARGUMENT",
      "The registration token is not a valid FCM registration token",
    ),
  ],
])("drops the token on %s", async (_name, answer) => {
  const { push } = await googleAnswering(answer, ACCEPTED);

  expect(await push()).toEqual(DEAD);
});

it.each([
  ["400", violation("message.data[0].value")],
  ["400 INVALID_ARGUMENT", refusal(400, "INVALID_ARGUMENT", "Too big")],
  ["403 SENDER_ID_MISMATCH", refusal(403, "SENDER_ID_MISMATCH")],
])("only logs a %s that does not blame the token", async (reason, answer) => {
  const { push, log } = await googleAnswering(answer, ACCEPTED);

  expect(await push()).toEqual(SETTLED);
  expect(log[0].failures).toEqual({ [`android: ${reason}`]: 1 });
});

it.each([
  ["429 QUOTA_EXCEEDED", refusal(429, "QUOTA_EXCEEDED")],
  ["500 INTERNAL", refusal(500, "INTERNAL")],
  ["503 UNAVAILABLE", refusal(503, "UNAVAILABLE")],
  ["a 502 in HTML", { status: 502, body: "<h1>Bad Gateway</h1>" }],
  ["a broken connection", HANG_UP],
])("leaves %s for a later retry", async (_name, answer) => {
  const { push } = await googleAnswering(answer, ACCEPTED);

  expect(await push()).toEqual(RETRY);
});

it("sends nothing until Retry-After has passed", async () => {
  const { push, requests } = await googleAnswering(WAIT_TWO_MINUTES, ACCEPTED);
  await push();
  passMinutes(1);

  expect(await push()).toEqual(RETRY);
  expect(requests).toHaveLength(1);
});

it("sends again once Retry-After has passed", async () => {
  const { push } = await googleAnswering(WAIT_TWO_MINUTES, ACCEPTED);
  await push();
  passMinutes(2);

  expect(await push()).toEqual(SETTLED);
});

it("gets the push through with a new access token after a 401", async () => {
  const revoked = withoutDetails(401, "UNAUTHENTICATED");
  const { push, requests, log } = await googleAnswering(revoked, ACCEPTED);

  await push();

  expect(requests[1].headers.authorization).toBe("Bearer access-2");
  expect(log).toEqual([]);
});

it.each([
  [401, "UNAUTHENTICATED"],
  [403, "PERMISSION_DENIED"],
  [404, "NOT_FOUND"],
])(
  "renews once on a lasting %d %s, and keeps the token",
  async (code, status) => {
    const { push, requests } = await googleAnswering(
      withoutDetails(code, status),
    );

    expect(await push()).toEqual(SETTLED);
    expect(requests).toHaveLength(2);
  },
);

it("keeps a token that the gateway quotes out of the log", async () => {
  const quoting = refusal(403, "SENDER_ID_MISMATCH", "Not yours: fcm:token-1");
  const { push, log } = await googleAnswering(quoting);

  await push();

  expect(JSON.stringify(log[0])).not.toContain("token-1");
});
