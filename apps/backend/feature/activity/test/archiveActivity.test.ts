import {
  cancelSession,
  ownScore,
  startSeason,
  weeks,
} from "@lednacek/dev/testing/attendance";
import { bodyOf, type Client } from "@lednacek/dev/testing/client";
import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { promote } from "@lednacek/dev/testing/members";
import { describe, expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { addOneOff, edit } from "./organizing";

const server = serverForTests();

const archive = (person: Client, { id }: { id: string }) =>
  person.delete(`/activities/${id}`);
const restore = (person: Client, { id }: { id: string }) =>
  person.post(`/activities/${id}/restore`);

describe("an archived activity", () => {
  async function archivedClub() {
    const club = await createClub(server);
    await bodyOf(archive(club.owner, club.activity));
    return club;
  }

  it("keeps its members and has no next sessions", async () => {
    const { member, activity } = await archivedClub();

    const reply = await member.get(`/activities/${activity.id}`);

    expect(reply.body).toMatchObject({
      archived: true,
      nextSessions: [],
      membership: { state: "active" },
    });
  });

  it("leaves Discover", async () => {
    const { member } = await archivedClub();

    expect((await member.get("/activities")).body.activities).toEqual([]);
  });

  it("cannot be edited", async () => {
    const { owner, activity } = await archivedClub();

    expect((await edit(owner, activity)).body.code).toBe("archived");
  });

  it("keeps a check-in made minutes before", async () => {
    const { owner, member, activity, session } = await createClub(server);
    await checkIn(member, session);

    await bodyOf(archive(owner, activity));

    expect(await ownScore(member, activity)).toBe("1/1");
  });
});

describe("a restored activity", () => {
  it("has its cancellations and one-off sessions back", async () => {
    const { owner, activity } = await createClub(server);
    await cancelSession(owner, activity.nextSessions[1]);
    await addOneOff(owner, activity, "2027-01-20");
    const before = await bodyOf(owner.get(`/activities/${activity.id}`));
    await bodyOf(archive(owner, activity));

    expect(await bodyOf(restore(owner, activity))).toEqual(before);
  });

  it("counts the weeks in the archive as nobody's absence", async () => {
    const { owner, member, activity, attend, goToWeek } =
      await startSeason(server);
    await attend(weeks(1, 2), member);
    await addOneOff(owner, activity, "2026-11-25");
    await bodyOf(archive(owner, activity));
    await goToWeek(6, "09:30");

    await bodyOf(restore(owner, activity));
    await attend([7], member);

    expect(await ownScore(member, activity)).toBe("3/3");
  });

  it("is the same after each call was sent twice", async () => {
    const { owner, activity } = await createClub(server);
    for (const call of [archive, archive, restore])
      await bodyOf(call(owner, activity));

    const restored = await bodyOf(restore(owner, activity));

    expect(restored.nextSessions).toEqual(activity.nextSessions);
  });
});

it.each([
  ["archive", archive],
  ["restore", restore],
])("lets nobody but the owner %s", async (_, call) => {
  const { owner, member, activity } = await createClub(server);
  await promote(owner, activity, member);

  expect((await call(member, activity)).body.code).toBe("ownerOnly");
});
