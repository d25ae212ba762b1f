import {
  exportJWK,
  exportSPKI,
  generateKeyPair,
  SignJWT,
  UnsecuredJWT,
} from "jose";
import { expect, it } from "vitest";

import {
  HANG_UP,
  inTurn,
  json,
  startLocalServer,
} from "../../test/localServer";
import { passMinutes } from "../../test/passMinutes";
import { makeGoogleVerifier } from "../googleAdapter";

async function makeKey(kid) {
  const pair = await generateKeyPair("RS256");
  const published = { ...(await exportJWK(pair.publicKey)), kid, alg: "RS256" };
  return { ...pair, published };
}

const current = await makeKey("current");
const next = await makeKey("next");
const BOTH_KEYS = json({ keys: [current.published, next.published] });

function claims(changes = {}) {
  return {
    iss: "https://accounts.google.com",
    aud: "android-client",
    sub: "1098",
    email: "Jana@example.com",
    email_verified: true,
    name: "Jana Nováková",
    exp: Math.floor(Date.now() / 1000) + 3600,
    ...changes,
  };
}

function idToken(changes = {}, header = {}, key = current.privateKey) {
  return new SignJWT(claims(changes))
    .setProtectedHeader({ alg: "RS256", kid: "current", ...header })
    .sign(key);
}

async function alteredToken() {
  const [header, , signature] = (await idToken()).split(".");
  const [, otherClaims] = (await idToken({ sub: "7" })).split(".");
  return [header, otherClaims, signature].join(".");
}

async function tokenSignedWithPublicKey() {
  const secret = Buffer.from(await exportSPKI(current.publicKey));
  return idToken({}, { alg: "HS256" }, secret);
}

async function startGoogle({
  answers = [BOTH_KEYS],
  clientIds = ["android-client", "ios-client"],
} = {}) {
  const { url, requests } = await startLocalServer(inTurn(...answers));
  return { ...makeGoogleVerifier({ clientIds, keysUrl: url }), requests };
}

it("gives the subject, the name and the address in lower case", async () => {
  const { verify } = await startGoogle();

  expect(await verify(await idToken())).toEqual({
    outcome: "verified",
    subject: "1098",
    email: "jana@example.com",
    name: "Jana Nováková",
  });
});

it.each([
  ["whose issuer has no scheme", { iss: "accounts.google.com" }],
  ["for the other platform's client", { aud: "ios-client" }],
  ["without a name", { name: undefined }],
])("accepts a token %s", async (_name, changes) => {
  const { verify } = await startGoogle();

  const { outcome } = await verify(await idToken(changes));

  expect(outcome).toBe("verified");
});

it.each([
  ["from another issuer", () => idToken({ iss: "https://example.com" })],
  ["without an issuer", () => idToken({ iss: undefined })],
  ["for another app", () => idToken({ aud: "other-client" })],
  ["without an audience", () => idToken({ aud: undefined })],
  ["that has expired", () => idToken({ exp: Date.now() / 1000 - 2 })],
  ["that never expires", () => idToken({ exp: undefined })],
  ["that is not valid yet", () => idToken({ nbf: Date.now() / 1000 + 600 })],
  ["without a subject", () => idToken({ sub: undefined })],
  ["without an address", () => idToken({ email: undefined })],
  ["with an unverified address", () => idToken({ email_verified: false })],
  ["signed by another key", () => idToken({}, {}, next.privateKey)],
  ["that names an unknown key", () => idToken({}, { kid: "unknown" })],
  ["that names no key", () => idToken({}, { kid: undefined })],
  ["altered after signing", alteredToken],
  ["signed with the public key as a secret", tokenSignedWithPublicKey],
  ["without a signature", () => new UnsecuredJWT(claims()).encode()],
  ["that is no JWT", () => "ahoj"],
  ["that is empty", () => ""],
])("refuses a token %s", async (_name, makeToken) => {
  const { verify } = await startGoogle();

  expect(await verify(await makeToken())).toEqual({ outcome: "refused" });
});

it("refuses everything, without asking Google, when no client id is set", async () => {
  const { verify, requests } = await startGoogle({ clientIds: [] });

  expect(await verify(await idToken())).toEqual({ outcome: "refused" });
  expect(requests).toEqual([]);
});

it.each([
  ["answers 503", { status: 503 }],
  ["answers with a page", { status: 200, body: "<html>" }],
  ["answers with no key set", json({})],
  ["breaks the connection", HANG_UP],
])("is unavailable when the key server %s", async (_name, answer) => {
  const { verify } = await startGoogle({ answers: [answer] });

  expect(await verify(await idToken())).toEqual({ outcome: "unavailable" });
});

it("verifies again as soon as the key server is back", async () => {
  const { verify } = await startGoogle({ answers: [HANG_UP, BOTH_KEYS] });
  await verify(await idToken());

  const { outcome } = await verify(await idToken());

  expect(outcome).toBe("verified");
});

it("fetches the keys once for many sign-ins", async () => {
  const { verify, requests } = await startGoogle();

  await verify(await idToken());
  await verify(await idToken());

  expect(requests).toHaveLength(1);
});

it("picks up a key that Google has added since", async () => {
  const answers = [json({ keys: [current.published] }), BOTH_KEYS];
  const { verify } = await startGoogle({ answers });
  await verify(await idToken());
  passMinutes(1);

  const token = await idToken({}, { kid: "next" }, next.privateKey);

  expect(await verify(token)).toMatchObject({ outcome: "verified" });
});
