import { makeClient } from "@lednacek/dev/testing/client";
import { registerPerson, TEST_PASSWORD } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();
const visitor = makeClient(server);

const repeat = (times, call) =>
  Promise.all(Array.from({ length: times }, (_, index) => call(index)));

function signIn({
  email = "jana@example.com",
  password = "tepla-voda",
  forwardedFor = "192.0.2.1",
} = {}) {
  return server.send({
    method: "POST",
    path: "/auth/login",
    headers: {
      "Content-Type": "application/json",
      "X-Forwarded-For": forwardedFor,
    },
    body: JSON.stringify({ email, password }),
  });
}

function standBehindProxy() {
  server.replace({
    settings: { ...server.dependencies.settings, trustedProxies: 1 },
  });
}

it("lets a club of 100 register, mistype and sign in on one Wi-Fi", async () => {
  const replies = await repeat(100, async () => {
    const { email } = await registerPerson(server);
    await signIn({ email });
    return signIn({ email, password: TEST_PASSWORD });
  });

  expect(replies.filter((reply) => reply.status === 200)).toHaveLength(100);
});

it("answers the eleventh wrong password with 429 and Retry-After", async () => {
  await repeat(10, () => signIn());

  expect(await signIn()).toMatchObject({
    status: 429,
    headers: { "retry-after": expect.stringMatching(/^\d+$/) },
  });
});

it("does not count right passwords", async () => {
  await registerPerson(server, { email: "jana@example.com" });
  await repeat(10, () => signIn({ password: TEST_PASSWORD }));

  expect((await signIn({ password: TEST_PASSWORD })).status).toBe(200);
});

it("ignores a forwarded address where the operator has no proxy", async () => {
  await repeat(10, () => signIn());

  expect((await signIn({ forwardedFor: "192.0.2.2" })).status).toBe(429);
});

it.each([
  ["another address", "192.0.2.1", "192.0.2.2", 422],
  [
    "an address that the caller wrote in front",
    "192.0.2.1",
    "192.0.2.2, 192.0.2.1",
    429,
  ],
  [
    "another address in IPv6 notation",
    "::ffff:192.0.2.1",
    "::ffff:192.0.2.2",
    422,
  ],
  ["the same IPv6 network", "2001:db8::1", "2001:db8::2", 429],
  ["another IPv6 network", "2001:db8::1", "2001:db8:0:1::1", 422],
])("behind a proxy, counts %s rightly", async (_case, usedUp, next, status) => {
  standBehindProxy();
  await repeat(10, () => signIn({ forwardedFor: usedUp }));

  expect((await signIn({ forwardedFor: next })).status).toBe(status);
});

it("sends an address five reset codes an hour", async () => {
  const askForCode = () =>
    visitor.post("/auth/reset", { email: "jana@example.com" });
  await repeat(5, askForCode);

  expect((await askForCode()).status).toBe(429);
});

it("takes 300 registrations an hour from one network", async () => {
  const register = (index) =>
    visitor.post("/auth/google", {
      idToken: JSON.stringify({
        subject: `${index}`,
        email: `${index}@example.com`,
      }),
      displayName: "Anna",
      birthDate: "1988-04-12",
    });
  await repeat(300, register);

  expect((await register(300)).status).toBe(429);
});
