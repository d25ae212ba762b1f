import { createClub } from "@lednacek/dev/testing/clubs";
import {
  addAdministrator,
  memberPath,
  rolesByName,
} from "@lednacek/dev/testing/members";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

const applyToClub = () => createClub(server, { visibility: "approval" });

it("dates a membership from its approval", async () => {
  const { owner, member, activity } = await applyToClub();
  await server.setClock("2027-01-11T18:00:00+01:00");

  const reply = await owner.post(`${memberPath(activity, member)}/approve`);

  expect(reply.body).toMatchObject({
    state: "active",
    joinedAt: "2027-01-11T18:00:00+01:00",
  });
});

it("takes a rejected request off the list", async () => {
  const { owner, member, activity } = await applyToClub();

  await owner.post(`${memberPath(activity, member)}/reject`);

  const list = await owner.get(`/activities/${activity.id}/members`);
  expect(list.body).toMatchObject({
    requests: [],
    members: [{ userId: owner.id }],
  });
});

it("does not approve a withdrawn request", async () => {
  const { owner, member, activity } = await applyToClub();
  await member.post(`/activities/${activity.id}/leave`);

  const reply = await owner.post(`${memberPath(activity, member)}/approve`);

  expect(reply).toMatchObject({ status: 422, body: { code: "noSuchRequest" } });
});

it("does not promote an applicant", async () => {
  const { owner, member, activity } = await applyToClub();

  const reply = await owner.put(`${memberPath(activity, member)}/role`, {
    role: "admin",
  });

  expect(reply).toMatchObject({ status: 422, body: { code: "noSuchMember" } });
});

it("lets an administrator promote a member", async () => {
  const { owner, member, activity } = await createClub(server);
  const administrator = await addAdministrator(server, owner, activity);

  await administrator.put(`${memberPath(activity, member)}/role`, {
    role: "admin",
  });

  expect(await rolesByName(owner, activity)).toMatchObject({
    "Jana Nováková": "admin",
  });
});

it("takes a demoted administrator's powers away at once", async () => {
  const { owner, member, activity } = await createClub(server);
  const demoted = await addAdministrator(server, owner, activity);
  await owner.put(`${memberPath(activity, demoted)}/role`, { role: "member" });

  const reply = await demoted.delete(memberPath(activity, member));

  expect(reply.status).toBe(403);
});

it("does not hand out ownership as a role", async () => {
  const { owner, member, activity } = await createClub(server);

  const reply = await owner.put(`${memberPath(activity, member)}/role`, {
    role: "owner",
  });

  expect(reply.status).toBe(422);
});

it("lets nobody remove the owner", async () => {
  const { owner, activity } = await createClub(server);
  const administrator = await addAdministrator(server, owner, activity);

  const reply = await administrator.delete(memberPath(activity, owner));

  expect(reply).toMatchObject({
    status: 403,
    body: { code: "ownerIsProtected" },
  });
});

it("lets not even the owner demote the owner", async () => {
  const { owner, activity } = await createClub(server);

  const reply = await owner.put(`${memberPath(activity, owner)}/role`, {
    role: "member",
  });

  expect(reply).toMatchObject({
    status: 403,
    body: { code: "ownerIsProtected" },
  });
});

it("does not reach a member of another activity", async () => {
  const ours = await createClub(server);
  const theirs = await createClub(server);

  const reply = await ours.owner.delete(
    memberPath(ours.activity, theirs.member),
  );

  expect(reply).toMatchObject({ status: 422, body: { code: "noSuchMember" } });
});
