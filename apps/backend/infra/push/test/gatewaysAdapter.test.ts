import { expect, it, vi } from "vitest";

import { json } from "../../test/localServer";
import {
  ACCEPTED,
  ANDROID,
  IPHONE,
  MESSAGE,
  makeSender,
  startApns,
  startFcm,
} from "./localGateways";

async function startBoth({ apple, google } = {}) {
  const apns = await startApns(apple);
  const fcm = await startFcm(google);
  return { apns, fcm, ...makeSender({ apns: apns.options, fcm: fcm.options }) };
}

function phones(length, platform) {
  return Array.from({ length }, (_, index) => ({
    token: `a${index}`,
    platform,
  }));
}

it("sends each token to its own platform's gateway", async () => {
  const { sender, apns, fcm } = await startBoth();

  await sender.send([IPHONE, ANDROID], MESSAGE);

  expect(apns.requests).toMatchObject([{ path: "/3/device/a1b2c3" }]);
  expect(fcm.requests.map(({ body }) => JSON.parse(body))).toMatchObject([
    { message: { token: "fcm:token-1" } },
  ]);
});

it("sorts the tokens of one send by what became of each", async () => {
  const answers = {
    "/3/device/a0": json({ reason: "Unregistered" }, 410),
    "/3/device/a1": ACCEPTED,
    "/3/device/a2": json({ reason: "TooManyRequests" }, 429),
  };
  const { sender } = await startBoth({ apple: ({ path }) => answers[path] });

  const result = await sender.send(phones(3, "ios"), MESSAGE);

  expect(result).toEqual({ deadTokens: ["a0"], retryTokens: ["a2"] });
});

it("hands a whole club back for a retry when Apple is down", async () => {
  const apple = () => json({ reason: "InternalServerError" }, 500);
  const { sender } = await startBoth({ apple });

  const { retryTokens } = await sender.send(phones(120, "ios"), MESSAGE);

  expect(retryTokens).toHaveLength(120);
});

it("logs platforms without credentials as not configured, in one line", async () => {
  const { sender, log } = makeSender({});

  const result = await sender.send([...phones(3, "ios"), ANDROID], MESSAGE);

  expect(result).toEqual({ deadTokens: [], retryTokens: [] });
  expect(log.map(({ failures }) => failures)).toEqual([
    { "ios: not configured": 3, "android: not configured": 1 },
  ]);
});

it.each([
  ["apns", startApns],
  ["fcm", startFcm],
])("does not start with an unreadable %s key", async (gateway, start) => {
  const { options } = await start();
  const privateKey = options.privateKey.slice(0, 60);

  expect(() => makeSender({ [gateway]: { ...options, privateKey } })).toThrow();
});

it("sends to a large club fifty phones at a time", async () => {
  const answered = [];
  const { sender, fcm } = await startBoth({
    async google() {
      await vi.waitUntil(() => fcm.requests.length % 50 === 0, 30_000);
      answered.push(fcm.requests.length);
      return ACCEPTED;
    },
  });

  await sender.send(phones(150, "android"), MESSAGE);

  expect([...new Set(answered)]).toEqual([50, 100, 150]);
});

it("sends the longest notice whole", async () => {
  const { sender, apns } = await startBoth();
  const longest = { title: "🧊".repeat(80), body: "🧊".repeat(500) };

  await sender.send([IPHONE], { ...MESSAGE, ...longest });

  expect(JSON.parse(apns.requests[0].body).aps.alert).toEqual(longest);
});

it.each(["ř", "🧊", '"'])(
  "shortens a text of many %s to fit 4096 bytes",
  async (character) => {
    const { sender, apns, fcm } = await startBoth();

    await sender.send([IPHONE, ANDROID], {
      ...MESSAGE,
      body: character.repeat(5000),
    });

    expect(apns.requests[0].body.length).toBeLessThanOrEqual(4096);
    expect(fcm.requests[0].body.length).toBeLessThanOrEqual(4096);
    expect(JSON.parse(apns.requests[0].body).aps.alert.body).toMatch(
      new RegExp(`^${character}{800,}…$`, "u"),
    );
  },
);
