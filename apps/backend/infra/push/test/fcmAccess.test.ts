import { createPublicKey } from "node:crypto";

import { jwtVerify } from "jose";
import { expect, it } from "vitest";

import { inTurn, json } from "../../test/localServer";
import { passMinutes } from "../../test/passMinutes";
import {
  ACCEPTED,
  ANDROID,
  googleKeys,
  MESSAGE,
  makeSender,
  startFcm,
} from "./localGateways";

async function startSending(grant?) {
  const fcm = await startFcm(() => ACCEPTED, grant);
  const { sender } = makeSender({ fcm: fcm.options });
  return { ...fcm, push: () => sender.send([ANDROID], MESSAGE) };
}

it("asks for access with an assertion signed by the service account", async () => {
  const { push, exchanges, options } = await startSending();

  await push();

  const form = new URLSearchParams(exchanges[0].body.toString());
  const key = createPublicKey(googleKeys.publicKey);
  const { payload } = await jwtVerify(form.get("assertion"), key);
  expect(form.get("grant_type")).toBe(
    "urn:ietf:params:oauth:grant-type:jwt-bearer",
  );
  expect(payload).toMatchObject({
    iss: "push@club.example",
    aud: options.tokenUrl,
    scope: "https://www.googleapis.com/auth/firebase.messaging",
  });
  expect(payload.exp - payload.iat).toBeLessThanOrEqual(3600);
});

it("shares one access token among pushes sent together and later", async () => {
  const { push, exchanges } = await startSending();

  await Promise.all([push(), push(), push()]);
  passMinutes(50);
  await push();

  expect(exchanges).toHaveLength(1);
});

it("renews the access token shortly before it expires", async () => {
  const { push, requests } = await startSending();
  await push();
  passMinutes(59);

  await push();

  expect(requests[1].headers.authorization).toBe("Bearer access-2");
});

it("asks for access anew on the retry after a failed exchange", async () => {
  const granted = json({ access_token: "access", expires_in: 3599 });
  const { push } = await startSending(inTurn({ status: 503 }, granted));

  expect([await push(), await push()]).toMatchObject([
    { retryTokens: ["fcm:token-1"] },
    { retryTokens: [] },
  ]);
});
