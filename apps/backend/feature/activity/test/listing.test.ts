import { createActivity, createClub } from "@lednacek/dev/testing/clubs";
import {
  guardianDecides,
  registerChild,
} from "@lednacek/dev/testing/guardians";
import { promote } from "@lednacek/dev/testing/members";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { edit } from "./organizing";

const server = serverForTests();

async function gardenTub() {
  const child = await registerChild(server, { birthDate: "2011-01-15" });
  await guardianDecides(server, "approved");
  return { child, activity: await createActivity(child, { listed: true }) };
}

it("keeps a child's activity out of Discover, whatever was asked", async () => {
  const { child } = await gardenTub();

  expect((await child.get("/activities")).body.activities).toEqual([]);
});

it("does not let the child list it", async () => {
  const { child, activity } = await gardenTub();

  const reply = await edit(child, activity, { listed: true });

  expect(reply).toMatchObject({ status: 403, body: { code: "listingLocked" } });
});

it("keeps it out after the 16th birthday, until its owner says otherwise", async () => {
  const { child, activity } = await gardenTub();
  await server.setClock("2027-01-15T00:00:00+01:00");

  const untouched = await edit(child, activity);
  const listed = await edit(child, activity, { listed: true });

  expect([untouched.body.listed, listed.body.listed]).toEqual([false, true]);
});

it("leaves the choice to the owner, not to other administrators", async () => {
  const { owner, member, activity } = await createClub(server);
  await promote(owner, activity, member);

  expect((await edit(member, activity, { listed: false })).status).toBe(403);
});
