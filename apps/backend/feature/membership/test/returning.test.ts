import { bodyOf } from "@lednacek/dev/testing/client";
import { createClub } from "@lednacek/dev/testing/clubs";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

async function clubThatSomebodyLeft() {
  const club = await createClub(server);
  await server.setClock("2027-01-20T12:00:00+01:00");
  await bodyOf(club.member.post(`/activities/${club.activity.id}/leave`));
  return club;
}

it("keeps the first joining of a member who returns within the season", async () => {
  const { activity, member } = await clubThatSomebodyLeft();
  await server.setClock("2027-02-01T12:00:00+01:00");

  const { body } = await member.post(`/activities/${activity.id}/join`);

  expect(body.joinedAt).toBe("2027-01-09T08:10:00+01:00");
});

it("counts a member who returns in a later season from their return", async () => {
  const { activity, owner, member } = await clubThatSomebodyLeft();
  const season = {
    seasonStart: "2027-10-01",
    seasonEnd: "2028-03-31",
    rules: activity.rules,
  };
  await bodyOf(owner.post(`/activities/${activity.id}/seasons`, season));
  await server.setClock("2027-11-01T12:00:00+01:00");

  const { body } = await member.post(`/activities/${activity.id}/join`);

  expect(body.joinedAt).toBe("2027-11-01T12:00:00+01:00");
});
