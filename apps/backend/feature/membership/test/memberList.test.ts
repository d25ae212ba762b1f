import { addMember, createClub } from "@lednacek/dev/testing/clubs";
import { growClub } from "@lednacek/dev/testing/largeClub";
import { memberPath, rolesByName } from "@lednacek/dev/testing/members";
import { expect, it } from "vitest";

import {
  APPROVED_CHILD,
  BLOCKED,
  changeUser,
  PENDING_CHILD,
} from "../../../test/changeUser";
import { countQueries } from "../../../test/countQueries";
import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

it("shortens every name for a member of a public activity", async () => {
  const { member, activity } = await createClub(server);

  expect(await rolesByName(member, activity)).toEqual({
    "Jana N.": "member",
    "Věra H.": "owner",
  });
});

it("sorts names in Czech order", async () => {
  const { owner, activity } = await createClub(server);
  for (const name of ["Chalupa", "Hora", "Čapek", "Cibulka"])
    await addMember(server, activity, name);

  const names = Object.keys(await rolesByName(owner, activity));

  expect(names).toEqual([
    "Cibulka",
    "Čapek",
    "Hora",
    "Chalupa",
    "Jana Nováková",
    "Věra Horáková",
  ]);
});

it("tells even the owner nothing that marks a child", async () => {
  const { owner, member, activity } = await createClub(server);
  await changeUser(server, member, APPROVED_CHILD);

  const list = await owner.get(`/activities/${activity.id}/members`);

  expect(list.body.members[0]).toEqual({
    userId: member.id,
    displayName: "Jana Nováková",
    role: "member",
    joinedAt: "2027-01-09T08:10:00+01:00",
  });
});

it.each([
  ["a child who waits for a guardian", PENDING_CHILD],
  ["a blocked user", BLOCKED],
])("leaves out %s", async (_who, state) => {
  const { owner, member, activity } = await createClub(server);

  await changeUser(server, member, state);

  expect(await rolesByName(owner, activity)).toEqual({
    "Věra Horáková": "owner",
  });
});

it("tells administrators that an applicant was removed before", async () => {
  const { owner, member, activity } = await createClub(server);
  await owner.delete(memberPath(activity, member));
  await member.post(`/activities/${activity.id}/join`);

  const list = await owner.get(`/activities/${activity.id}/members`);

  expect(list.body.requests).toEqual([
    {
      userId: member.id,
      displayName: "Jana Nováková",
      requestedAt: "2027-01-09T08:10:00+01:00",
      turnedAwayBefore: true,
    },
  ]);
});

it("shows an ordinary member no requests", async () => {
  const { owner, member, activity } = await createClub(server, {
    visibility: "approval",
  });
  await owner.post(`${memberPath(activity, member)}/approve`);
  await addMember(server, activity, "Petr Žák");

  const list = await member.get(`/activities/${activity.id}/members`);

  expect(list.body.requests).toEqual([]);
});

it("lists 500 members with three queries", async () => {
  const { owner, activity } = await createClub(server);
  await growClub(server.dependencies.database, activity.id);

  expect(await countQueries(() => rolesByName(owner, activity))).toBe(3);
});

it("lists no requests in the archive, where none can be decided", async () => {
  const { owner, activity } = await createClub(server, {
    visibility: "approval",
  });
  await owner.delete(`/activities/${activity.id}`);

  const list = await owner.get(`/activities/${activity.id}/members`);

  expect(list.body.requests).toEqual([]);
});
