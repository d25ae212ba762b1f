import { addEntry, registerDiarist } from "@lednacek/dev/testing/diary";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

it("counts each type on its own and puts the longest streak first", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { at: "2027-01-02T09:00" });
  await addEntry(diarist, { type: "shower", at: "2027-01-01T07:00" });
  await addEntry(diarist, { type: "shower", at: "2027-01-08T07:00" });

  const { body } = await diarist.get("/diary/streaks");

  expect(body.streaks).toMatchObject([
    { type: "shower", weeks: 2 },
    { type: "outdoorSwim", weeks: 1 },
    { type: "bath", weeks: 0 },
  ]);
});

it("starts a week at Monday's midnight in Prague", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { at: "2027-01-03T23:30" });
  await addEntry(diarist, { at: "2027-01-04T00:30" });

  const { body } = await diarist.get("/diary/streaks");

  expect(body.streaks[0].weeks).toBe(2);
});

it("puts the type of the recent weeks first when no streak runs", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { type: "bath", at: "2026-12-01T07:00" });

  const { body } = await diarist.get("/diary/streaks");

  expect(body.streaks[0]).toMatchObject({ type: "bath", weeks: 0 });
});

it("leaves out other people's entries", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(await registerDiarist(server));

  const { body } = await diarist.get("/diary/streaks");

  expect(body.streaks[0].weeks).toBe(0);
});
