import { bodyOf } from "@lednacek/dev/testing/client";
import { createClub, northOfPin } from "@lednacek/dev/testing/clubs";
import {
  phonesReached,
  pushedTexts,
  registerPhones,
} from "@lednacek/dev/testing/phones";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { edit, saturdayAt } from "./organizing";

const server = serverForTests();

const NEW_SCHEDULE = "Změnil se rozvrh. Podívejte se na nejbližší termíny.";
const NEW_PLACE = "Změnilo se místo srazu. Podívejte se na mapu.";

/** The owner saves each edit in turn, and then the time for corrections passes. */
async function editClub(...edits) {
  const { owner, member, activity } = await createClub(server);
  await registerPhones({ owner, member });
  for (const changes of edits) await bodyOf(edit(owner, activity, changes));
  await server.runWaitingJobs();
}

it.each([
  ["moves the weekly time", { rules: [saturdayAt("09:00")] }],
  ["adds a weekly time", { rules: [saturdayAt("08:00"), saturdayAt("16:00")] }],
  ["shortens the season", { seasonEnd: "2027-01-31" }],
])("announces an edit that %s", async (_, changes) => {
  await editClub(changes);

  expect(await pushedTexts(server)).toEqual([NEW_SCHEDULE]);
});

it("announces a pin from whose old place nobody could check in", async () => {
  await editClub(northOfPin(250));

  expect(await pushedTexts(server)).toEqual([NEW_PLACE]);
});

it("does not name the old place when the pin moves first and the name after it", async () => {
  const pin = northOfPin(2000);

  await editClub(pin, { ...pin, placeName: "Žluté lázně" });

  expect(await pushedTexts(server)).toEqual([NEW_PLACE]);
});

it.each([
  ["a new description", { description: "Čaj s sebou." }],
  ["a pin moved within its radius", northOfPin(150)],
])("does not announce %s", async (_, changes) => {
  await editClub(changes);

  expect(await pushedTexts(server)).toEqual([]);
});

it("tells everybody but the edit's author", async () => {
  await editClub({ rules: [saturdayAt("09:00")] });

  expect(await phonesReached(server)).toEqual(["member"]);
});

it("announces an edit and its correction once", async () => {
  await editClub(
    { rules: [saturdayAt("19:00")] },
    { rules: [saturdayAt("09:00")] },
  );

  expect(await pushedTexts(server)).toEqual([NEW_SCHEDULE]);
});
