import { bodyOf } from "@lednacek/dev/testing/client";
import { activityFields, createClub } from "@lednacek/dev/testing/clubs";
import {
  addAdministrator,
  memberPath,
  rolesByName,
} from "@lednacek/dev/testing/members";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

it("admits anybody to a public activity at once", async () => {
  const { activity } = await createClub(server);
  const newcomer = await registerPerson(server);

  const reply = await newcomer.post(`/activities/${activity.id}/join`);

  expect(reply.body).toEqual({
    activityId: activity.id,
    userId: newcomer.id,
    role: "member",
    state: "active",
    joinedAt: "2027-01-09T08:10:00+01:00",
  });
});

it("takes a join with no body", async () => {
  const { activity } = await createClub(server);
  const newcomer = await registerPerson(server);

  const reply = await newcomer.send("POST", `/activities/${activity.id}/join`);

  expect(reply.body.state).toBe("active");
});

it("makes a join a request where members are approved", async () => {
  const { activity } = await createClub(server, { visibility: "approval" });
  const newcomer = await registerPerson(server);

  const reply = await newcomer.post(`/activities/${activity.id}/join`);

  expect(reply.body).toMatchObject({ state: "pending", joinedAt: null });
});

it("changes nothing when the owner joins again", async () => {
  const { owner, activity } = await createClub(server);
  await server.setClock("2027-01-20T12:00:00+01:00");

  const reply = await owner.post(`/activities/${activity.id}/join`);

  expect(reply.body).toMatchObject({
    role: "owner",
    joinedAt: "2027-01-09T08:10:00+01:00",
  });
});

it("admits nobody to an archived activity", async () => {
  const { owner, activity } = await createClub(server);
  const newcomer = await registerPerson(server);
  await owner.delete(`/activities/${activity.id}`);

  const reply = await newcomer.post(`/activities/${activity.id}/join`);

  expect(reply).toMatchObject({ status: 422, body: { code: "archived" } });
});

it("refuses the 21st join to one activity in a day", async () => {
  const { member, activity } = await createClub(server);
  const join = () => member.post(`/activities/${activity.id}/join`);
  await Promise.all(Array.from({ length: 19 }, join));

  expect((await join()).status).toBe(429);
});

it("takes a member who leaves off the list", async () => {
  const { owner, member, activity } = await createClub(server);

  await member.post(`/activities/${activity.id}/leave`);

  expect(await rolesByName(owner, activity)).toEqual({
    "Věra Horáková": "owner",
  });
});

it("lets an applicant withdraw the request", async () => {
  const { owner, member, activity } = await createClub(server, {
    visibility: "approval",
  });

  await member.post(`/activities/${activity.id}/leave`);

  const list = await owner.get(`/activities/${activity.id}/members`);
  expect(list.body.requests).toEqual([]);
});

it("keeps the owner from leaving", async () => {
  const { owner, activity } = await createClub(server);

  const reply = await owner.post(`/activities/${activity.id}/leave`);

  expect(reply).toMatchObject({
    status: 422,
    body: { code: "ownerCannotLeave" },
  });
});

it("takes back an administrator who left as an ordinary member", async () => {
  const { owner, activity } = await createClub(server);
  const administrator = await addAdministrator(server, owner, activity);
  await administrator.post(`/activities/${activity.id}/leave`);

  const reply = await administrator.post(`/activities/${activity.id}/join`);

  expect(reply.body).toMatchObject({ state: "active", role: "member" });
});

it("makes a removed member ask to return to a public activity", async () => {
  const { owner, member, activity } = await createClub(server);
  await owner.delete(memberPath(activity, member));

  const reply = await member.post(`/activities/${activity.id}/join`);

  expect(reply.body.state).toBe("pending");
});

it("remembers a removal through a withdrawn request", async () => {
  const { owner, member, activity } = await createClub(server);
  await owner.delete(memberPath(activity, member));
  await member.post(`/activities/${activity.id}/join`);
  await member.post(`/activities/${activity.id}/leave`);

  const reply = await member.post(`/activities/${activity.id}/join`);

  expect(reply.body.state).toBe("pending");
});

it("makes a rejected applicant ask again after the activity turns public", async () => {
  const { owner, member, activity } = await createClub(server, {
    visibility: "approval",
  });
  await owner.post(`${memberPath(activity, member)}/reject`);
  await bodyOf(
    owner.put(
      `/activities/${activity.id}`,
      activityFields({ visibility: "public" }),
    ),
  );

  const reply = await member.post(`/activities/${activity.id}/join`);

  expect(reply.body.state).toBe("pending");
});
