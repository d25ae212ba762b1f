import { makeClient } from "@lednacek/dev/testing/client";
import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { growClub } from "@lednacek/dev/testing/largeClub";
import { makeLocalTestServer } from "@lednacek/dev/testing/localTestServer";
import { diaryEntries } from "@lednacek/drizzle/schema/diary";
import { attendances } from "@lednacek/drizzle/schema/sessions";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, expect, inject, it } from "vitest";

import { countQueries } from "../../../test/countQueries";

// These tests share one club, which takes seconds to fill.
const server = makeLocalTestServer();
const { database } = server.dependencies;
let club: Awaited<ReturnType<typeof createClub>>;
let tokens: string[];

beforeAll(async () => {
  await server.open(inject("templateUrl"));
  club = await createClub(server);
  tokens = await growClub(database, club.activity.id);
});
afterAll(() => server.close());

it("ranks 502 members over 150 sessions in six queries", async () => {
  const read = () => club.member.get(`/ranking?activityId=${club.activity.id}`);

  const { body } = await read();

  expect([body.rows.length, body.sessionsHeld]).toEqual([502, 150]);
  expect(await countQueries(read)).toBe(6);
});

it("fills the grid of 502 members and 151 sessions in six queries", async () => {
  const read = () =>
    club.owner.get(`/activities/${club.activity.id}/attendance`);

  const { body } = await read();

  expect([body.rows.length, body.sessions.length]).toEqual([502, 151]);
  expect(await countQueries(read)).toBe(6);
});

it("stores one attendance and one draft each when 500 members tap twice at once", async () => {
  const taps = tokens.flatMap((token) => [token, token]);

  const results = await Promise.all(
    taps.map((token) => checkIn(makeClient(server, token), club.session)),
  );

  const countOf = (outcome: string) =>
    results.filter((result) => result.outcome === outcome).length;
  expect([countOf("confirmed"), countOf("alreadyConfirmed")]).toEqual([
    500, 500,
  ]);
  expect(
    await database.$count(
      attendances,
      eq(attendances.sessionId, club.session.id),
    ),
  ).toBe(500);
  expect(await database.$count(diaryEntries)).toBe(500);
});
