import type { Client } from "@lednacek/dev/testing/client";
import { createClub } from "@lednacek/dev/testing/clubs";
import { rolesByName } from "@lednacek/dev/testing/members";
import { expect, it } from "vitest";

import { APPROVED_CHILD, changeUser } from "../../../test/changeUser";
import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

const transfer = (
  owner: Client,
  activity: { id: string },
  heir: { id: string },
) => owner.post(`/activities/${activity.id}/transfer`, { userId: heir.id });

it("leaves the former owner as an administrator", async () => {
  const { owner, member, activity } = await createClub(server);

  await transfer(owner, activity, member);

  expect(await rolesByName(owner, activity)).toEqual({
    "Jana Nováková": "owner",
    "Věra Horáková": "admin",
  });
});

it("lets the owner of an archived activity hand it over and leave", async () => {
  const { owner, member, activity } = await createClub(server);
  await owner.delete(`/activities/${activity.id}`);
  await transfer(owner, activity, member);

  const reply = await owner.post(`/activities/${activity.id}/leave`);

  expect(reply.body.state).toBe("left");
});

it("keeps the owner who transfers to themselves", async () => {
  const { owner, activity } = await createClub(server);

  await transfer(owner, activity, owner);

  expect(await rolesByName(owner, activity)).toMatchObject({
    "Věra Horáková": "owner",
  });
});

it("does not pass ownership to an applicant", async () => {
  const { owner, member, activity } = await createClub(server, {
    visibility: "approval",
  });

  const reply = await transfer(owner, activity, member);

  expect(reply).toMatchObject({ status: 422, body: { code: "cannotOwn" } });
});

it("refuses a child as owner without saying why", async () => {
  const { owner, member, activity } = await createClub(server);
  await changeUser(server, member, APPROVED_CHILD);

  const reply = await transfer(owner, activity, member);

  expect(reply.body).toEqual({
    code: "cannotOwn",
    message:
      "Tomuto člověku vlastnictví předat nejde. Vyberte prosím někoho jiného.",
  });
});

it("passes ownership to a member on their 16th birthday", async () => {
  const { owner, member, activity } = await createClub(server);
  await changeUser(server, member, { birthDate: "2011-01-09" });

  const reply = await transfer(owner, activity, member);

  expect(reply.body.role).toBe("owner");
});
