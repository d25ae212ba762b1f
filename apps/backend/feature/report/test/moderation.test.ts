import { randomUUID } from "node:crypto";

import { createClub } from "@lednacek/dev/testing/clubs";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import {
  APPROVED_CHILD,
  changeUser,
  PENDING_CHILD,
} from "../../../test/changeUser";
import { runScript } from "../../../test/runScript";
import { serverForTests } from "../../../test/serverForTests";
import { makeModerationUsecase } from "../moderationUsecase";

const server = serverForTests();

const moderation = makeModerationUsecase(server.dependencies);

const runCommand = (...words) => runScript(server, "moderate.ts", words);

it("locks a user out by the operator's command", async () => {
  const person = await registerPerson(server);

  runCommand("block-user", person.id);

  expect(await person.get("/home")).toMatchObject({
    status: 403,
    body: { code: "blocked" },
  });
});

it("fails for an id that nothing has", () => {
  const id = randomUUID();

  expect(runCommand("hide-activity", id)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(
      `hide-activity found nothing with the id ${id}.`,
    ),
  });
});

it("explains itself when the action is unknown", () => {
  expect(runCommand("ban", randomUUID())).toMatchObject({
    status: 2,
    stderr: expect.stringContaining("Usage: npm run moderate"),
  });
});

it.each([
  ["an adult", "active", { birthDate: "1988-04-12" }],
  ["an approved child", "active", APPROVED_CHILD],
  ["a child without approval", "pendingGuardian", PENDING_CHILD],
])("unblocks %s to the status %s", async (_who, status, state) => {
  const person = await registerPerson(server);
  await changeUser(server, person, state);
  await moderation.blockUser(person.id);

  await moderation.unblockUser(person.id);

  expect((await person.get("/me")).body.status).toBe(status);
});

it("hides an activity even from its owner", async () => {
  const { owner, activity } = await createClub(server);

  await moderation.hideActivity(activity.id);

  expect((await owner.get(`/activities/${activity.id}`)).status).toBe(404);
});

it("shows a hidden activity again, with its members", async () => {
  const { owner, activity } = await createClub(server);
  await moderation.hideActivity(activity.id);

  await moderation.showActivity(activity.id);

  expect((await owner.get(`/activities/${activity.id}`)).body.memberCount).toBe(
    2,
  );
});
