import { recordPresence } from "@lednacek/dev/testing/attendance";
import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { entriesOf } from "@lednacek/dev/testing/diary";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

function measure(person, session, waterC) {
  return person.put(`/sessions/${session.id}/water`, { waterC });
}

it("shows members a reading typed with a decimal comma", async () => {
  const { owner, member, session } = await createClub(server);

  await measure(owner, session, "4,5");

  expect((await member.get(`/sessions/${session.id}`)).body.waterC).toBe(4.5);
});

it("corrects the drafts together with the reading", async () => {
  const { owner, member, session } = await createClub(server);
  await checkIn(member, session);
  await measure(owner, session, 35);

  await measure(owner, session, 3.5);

  expect(await entriesOf(member)).toMatchObject([{ waterC: 3.5 }]);
});

it("empties the drafts when the reading is taken back", async () => {
  const { owner, member, session } = await createClub(server);
  await checkIn(member, session);
  await measure(owner, session, 4);

  await measure(owner, session, "");

  expect(await entriesOf(member)).toMatchObject([{ waterC: null }]);
});

it("gives the reading to somebody whose presence is recorded later", async () => {
  const { owner, member, session } = await createClub(server);
  await measure(owner, session, 0);

  await recordPresence(owner, session, member);

  expect(await entriesOf(member)).toMatchObject([{ waterC: 0 }]);
});

it("takes no reading on an activity of another type", async () => {
  const { owner, session } = await createClub(server, {
    kind: "other",
    kindLabel: "Běh",
  });

  const reply = await measure(owner, session, 4);

  expect(reply).toMatchObject({ status: 422, body: { code: "noWater" } });
});

it("takes no reading before the session opens", async () => {
  const { owner, activity } = await createClub(server);

  const reply = await measure(owner, activity.nextSessions[1], 4);

  expect(reply).toMatchObject({ status: 422, body: { code: "notOpened" } });
});
