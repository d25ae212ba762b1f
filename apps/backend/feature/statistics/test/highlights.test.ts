import { addEntry, registerDiarist } from "@lednacek/dev/testing/diary";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { addPhoto } from "../../photo/test/photoFiles";

const server = serverForTests();

const JANUARY_SWIMS =
  "/diary/highlights?type=outdoorSwim&from=2027-01-01&to=2027-01-31";

it("names the period's most visited place", async () => {
  const diarist = await registerDiarist(server);
  for (const placeName of ["Džbán", "Braník", "Braník", null, null, null])
    await addEntry(diarist, { placeName });

  const { body } = await diarist.get(JANUARY_SWIMS);

  expect(body.placeName).toBe("Braník");
});

it("offers the period's photos, newest first", async () => {
  const diarist = await registerDiarist(server);
  const [december, older, newer] = [
    await addPhoto(diarist),
    await addPhoto(diarist),
    await addPhoto(diarist),
  ];
  await addEntry(diarist, { at: "2026-12-31T09:00", photoIds: [december] });
  await addEntry(diarist, { at: "2027-01-02T09:00", photoIds: [older] });
  await addEntry(diarist, { at: "2027-01-08T09:00", photoIds: [newer] });

  const { body } = await diarist.get(JANUARY_SWIMS);

  expect(body.photoIds).toEqual([newer, older]);
});

it("tells nothing of other people's entries", async () => {
  const diarist = await registerDiarist(server);
  const other = await registerDiarist(server);
  await addEntry(other, {
    placeName: "Braník",
    photoIds: [await addPhoto(other)],
  });

  const { body } = await diarist.get(JANUARY_SWIMS);

  expect(body).toEqual({ placeName: null, photoIds: [] });
});
