import { createActivity, createClub } from "@lednacek/dev/testing/clubs";
import { registerPerson } from "@lednacek/dev/testing/people";
import type { FoundActivity } from "@lednacek/types/discover";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

/** Creates the activities, and gives a stranger's search for their names. */
async function searchAmong(...activities: object[]) {
  const owner = await registerPerson(server);
  for (const changes of activities) await createActivity(owner, changes);
  const stranger = await registerPerson(server);

  return async (query: Record<string, string> = {}) => {
    const { body } = await stranger.get(
      `/activities?${new URLSearchParams(query)}`,
    );
    const names = body.activities.map(({ name }: FoundActivity) => name);
    return { names, nextCursor: body.nextCursor };
  };
}

const named = (...names: string[]) => names.map((name) => ({ name }));

it("shows a stranger the place and the member count, and no names", async () => {
  const { activity } = await createClub(server);
  const stranger = await registerPerson(server);

  const reply = await stranger.get("/activities");

  expect(reply.body.activities).toEqual([
    {
      id: activity.id,
      name: "Otužilci Braník",
      kind: "coldWater",
      kindLabel: null,
      visibility: "public",
      placeName: "Branická pláž",
      lat: 50,
      lng: 14.4,
      memberCount: 2,
    },
  ]);
});

it("lists an activity that needs approval, without counting its applicants", async () => {
  const { member } = await createClub(server, { visibility: "approval" });

  const reply = await member.get("/activities");

  expect(reply.body.activities).toMatchObject([{ memberCount: 1 }]);
});

it.each(["otuzilci", "OTUŽILCI", "  zilci ", "decin otuz"])(
  "finds Otužilci Děčín by %j",
  async (q) => {
    const search = await searchAmong(...named("Otužilci Děčín", "Ranní běh"));

    expect((await search({ q })).names).toEqual(["Otužilci Děčín"]);
  },
);

it("finds an activity by its place", async () => {
  const search = await searchAmong({ name: "Mroži", placeName: "Džbán" }, {});

  expect((await search({ q: "dzban" })).names).toEqual(["Mroži"]);
});

it.each(["%", "_", "\\"])("takes %j as plain text", async (sign) => {
  const search = await searchAmong(...named(`Klub 100${sign}`, "Ranní běh"));

  expect((await search({ q: sign })).names).toEqual([`Klub 100${sign}`]);
});

it("sorts names in Czech order", async () => {
  const search = await searchAmong(
    ...named("Chalupa", "Hora", "Čapek", "Cibulka"),
  );

  expect((await search()).names).toEqual([
    "Cibulka",
    "Čapek",
    "Hora",
    "Chalupa",
  ]);
});

it("filters by type", async () => {
  const search = await searchAmong({}, { name: "Ranní běh", kind: "other" });

  expect((await search({ kind: "other" })).names).toEqual(["Ranní běh"]);
});

it("treats a blank name and type as no filter", async () => {
  const search = await searchAmong({});

  expect((await search({ q: "", kind: "" })).names).toEqual([
    "Otužilci Braník",
  ]);
});

it("gives only what lies in the map's region", async () => {
  const search = await searchAmong(
    {},
    { name: "Prýgl", lat: 49.23, lng: 16.51 },
  );

  const brno = { north: "49.3", south: "49.1", east: "16.7", west: "16.4" };

  expect((await search(brno)).names).toEqual(["Prýgl"]);
});

it("pages through equal names without losing or repeating one", async () => {
  const search = await searchAmong(...named("Hora", "Chata", "Čapek", "Hora"));

  const first = await search({ limit: "2" });
  const second = await search({ limit: "2", cursor: first.nextCursor });

  expect(first.names).toEqual(["Čapek", "Hora"]);
  expect(second).toEqual({ names: ["Hora", "Chata"], nextCursor: null });
});

it("leaves out an activity that is kept out of Discover", async () => {
  const search = await searchAmong({ listed: false });

  expect((await search()).names).toEqual([]);
});

it.each(["kind=sauna", "north=91", "limit=101", "cursor=1", "q=%00"])(
  "refuses the search %s",
  async (query) => {
    const person = await registerPerson(server);

    expect((await person.get(`/activities?${query}`)).status).toBe(422);
  },
);

it("finds a cold-water activity by the name of its type", async () => {
  const search = await searchAmong(
    { name: "Mroži" },
    { name: "Ranní běh", kind: "other" },
  );

  expect((await search({ q: "otuzovani" })).names).toEqual(["Mroži"]);
});
