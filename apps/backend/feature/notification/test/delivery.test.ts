import { addMember, createClub } from "@lednacek/dev/testing/clubs";
import { sendNotice } from "@lednacek/dev/testing/members";
import { registerPerson } from "@lednacek/dev/testing/people";
import { phonesReached, registerPhones } from "@lednacek/dev/testing/phones";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

const gateway = () => server.dependencies.pushSender;

/** A notice has reached the phone "steady" and failed to reach the phone "shaky". */
async function sendPartlyFailingNotice() {
  const { owner, member: steady, activity } = await createClub(server);
  const shaky = await addMember(server, activity);
  await registerPhones({ steady, shaky });
  gateway().failingTokens.add("shaky");
  await sendNotice(owner, activity);
  await server.runJobs();
  return { shaky, activity };
}

it("stops pushing to a phone after its sign-out", async () => {
  const { owner, member, activity } = await createClub(server);
  await registerPhones({ member });
  await member.post("/auth/logout");

  await sendNotice(owner, activity);

  expect(await phonesReached(server)).toEqual([]);
});

it("gives a shared phone to whoever registered it last", async () => {
  const { owner, member: parent, activity } = await createClub(server);
  await registerPhones({ familyPhone: parent });
  await registerPhones({ familyPhone: await registerPerson(server) });

  await sendNotice(owner, activity);

  expect(await phonesReached(server)).toEqual([]);
});

it("replaces a phone's token with its rotated one", async () => {
  const { owner, member, activity } = await createClub(server);
  await registerPhones({ original: member });
  await registerPhones({ rotated: member });

  await sendNotice(owner, activity);

  expect(await phonesReached(server)).toEqual(["rotated"]);
});

it.each(["", "two words", "a".repeat(1001)])(
  "refuses a malformed token (%#)",
  async (token) => {
    const person = await registerPerson(server);

    const reply = await person.put("/me/push-token", {
      token,
      platform: "ios",
    });

    expect(reply.status).toBe(422);
  },
);

it("forgets a token that the gateway calls dead", async () => {
  const { owner, member, activity } = await createClub(server);
  await registerPhones({ member });
  gateway().deadTokens.add("member");
  await sendNotice(owner, activity);
  await server.runJobs();
  gateway().deadTokens.clear();

  await sendNotice(owner, activity);

  expect(await phonesReached(server)).toEqual([]);
});

it("retries only the phones that a push did not reach", async () => {
  await sendPartlyFailingNotice();
  gateway().failingTokens.clear();

  await server.runWaitingJobs();

  expect(await phonesReached(server)).toEqual(["shaky", "steady"]);
});

it("waits before a retry", async () => {
  await sendPartlyFailingNotice();

  gateway().failingTokens.clear();

  expect(await phonesReached(server)).toEqual(["steady"]);
});

it("gives a push up after three retries", async () => {
  await sendPartlyFailingNotice();
  for (let retry = 1; retry <= 3; retry++) await server.runWaitingJobs();
  gateway().failingTokens.clear();

  await server.runWaitingJobs();

  expect(await phonesReached(server)).toEqual(["steady"]);
});

it("does not retry for somebody who has left meanwhile", async () => {
  const { shaky, activity } = await sendPartlyFailingNotice();
  await shaky.post(`/activities/${activity.id}/leave`);
  gateway().failingTokens.clear();

  await server.runWaitingJobs();

  expect(await phonesReached(server)).toEqual(["steady"]);
});

it("keeps a notice whose push has failed", async () => {
  const { shaky, activity } = await sendPartlyFailingNotice();

  const reply = await shaky.get(`/activities/${activity.id}/notices`);

  expect(reply.body.notices).toHaveLength(1);
});
