import { createClub } from "@lednacek/dev/testing/clubs";
import {
  addEntry,
  entryFields,
  registerDiarist,
} from "@lednacek/dev/testing/diary";
import { registerPerson } from "@lednacek/dev/testing/people";
import { sql } from "drizzle-orm";
import sharp from "sharp";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { addPhoto, plainImage, upload } from "./photoFiles";

const server = serverForTests();

/** What comes back when this file is uploaded and fetched. */
async function storedFrom(original: Buffer) {
  const diarist = await registerDiarist(server);
  const { body: photo } = await upload(diarist, original);
  const { bytes } = await diarist.get(`/photos/${photo.id}`);
  return sharp(bytes).metadata();
}

it("turns a photo upright", async () => {
  const sideways = await plainImage(40, 30)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  expect(await storedFrom(sideways)).toMatchObject({ width: 30, height: 40 });
});

it("drops a photo's GPS tags", async () => {
  const tagged = await plainImage()
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "50/1 2/1 0/1" } })
    .jpeg()
    .toBuffer();

  expect((await sharp(tagged).metadata()).exif).toBeDefined();
  expect((await storedFrom(tagged)).exif).toBeUndefined();
});

it.each(["png", "webp"] as const)("stores a %s as a JPEG", async (format) => {
  const original = await plainImage(1920, 256).toFormat(format).toBuffer();

  expect(await storedFrom(original)).toMatchObject({
    format: "jpeg",
    width: 1920,
    height: 256,
  });
});

it("takes a JPEG with stray bytes before its picture, as some cameras write", async () => {
  const jpeg = await plainImage(40, 30).jpeg().toBuffer();
  const startOfScan = jpeg.indexOf("ffda", "hex");
  const flawed = Buffer.from([...jpeg].toSpliced(startOfScan, 0, 1, 2, 3));

  expect(await storedFrom(flawed)).toMatchObject({ width: 40, height: 30 });
});

it.each(["jpeg", "png", "webp"] as const)(
  "refuses the first half of a %s",
  async (format) => {
    const diarist = await registerDiarist(server);
    const whole = await plainImage(800, 600).toFormat(format).toBuffer();

    const reply = await upload(diarist, whole.subarray(0, whole.length / 2));

    expect(reply.status).toBe(422);
  },
);

it.each([
  ["text", "Nákupní seznam"],
  ["an empty file", ""],
  [
    "a drawing",
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  ["a JPEG's first bytes", Buffer.from([0xff, 0xd8, 0xff, 0xdb, 0x00])],
])("refuses %s as no photo", async (_name, content) => {
  const diarist = await registerDiarist(server);

  expect(await upload(diarist, content)).toMatchObject({
    status: 422,
    body: { message: "Tento soubor není fotka. Vyberte JPEG, PNG nebo WebP." },
  });
});

it("takes a photo after refusing another", async () => {
  const diarist = await registerDiarist(server);
  await upload(diarist, "Nákupní seznam");

  expect(
    (await upload(diarist, await plainImage().jpeg().toBuffer())).status,
  ).toBe(201);
});

it("refuses a file of more than 4 MB", async () => {
  const diarist = await registerDiarist(server);

  expect(await upload(diarist, Buffer.alloc(4_200_000))).toMatchObject({
    status: 413,
    body: { message: "Fotka je příliš velká. Může mít nejvýše 4 MB." },
  });
});

it("refuses a photo of more than 4 megapixels", async () => {
  const diarist = await registerDiarist(server);

  const reply = await upload(
    diarist,
    await plainImage(2001, 2000).jpeg().toBuffer(),
  );

  expect(reply.body.message).toBe(
    "Fotka je příliš velká. Může mít nejvýše 4 Mpx.",
  );
});

it("refuses a PNG with 16 bits a colour", async () => {
  const diarist = await registerDiarist(server);
  const deep = plainImage(40, 30).toColourspace("rgb16").png();

  const reply = await upload(diarist, await deep.toBuffer());

  expect(reply.body.message).toBe(
    "Fotku se 16bitovými barvami uložit neumíme. Převeďte ji na JPEG.",
  );
});

it("refuses an upload without a file", async () => {
  const diarist = await registerDiarist(server);

  expect((await diarist.post("/photos")).status).toBe(422);
});

it("refuses a photo for a locked diary", async () => {
  const person = await registerPerson(server);

  expect(
    (await upload(person, await plainImage().jpeg().toBuffer())).status,
  ).toBe(403);
});

it("refuses a user's photo number 2,001", async () => {
  const diarist = await registerDiarist(server);
  await server.dependencies.database.execute(sql`
    insert into photos (id, user_id, storage_path, width, height, last_used_at)
    select gen_random_uuid(), ${diarist.id}, number, 4, 3, now() from generate_series(1, 2000) number`);

  const reply = await upload(diarist, await plainImage().jpeg().toBuffer());

  expect(reply).toMatchObject({ status: 422, body: { code: "tooManyPhotos" } });
});

it("gives a photo to nobody but its owner", async () => {
  const { owner, member } = await createClub(server);
  const photoId = await addPhoto(member);

  expect((await owner.get(`/photos/${photoId}`)).status).toBe(404);
});

it("keeps an entry's photos in their order", async () => {
  const diarist = await registerDiarist(server);
  const [first, second] = [await addPhoto(diarist), await addPhoto(diarist)];

  const entry = await addEntry(diarist, { photoIds: [second, first] });

  expect(entry.photoIds).toEqual([second, first]);
});

it("refuses an entry with another user's photo", async () => {
  const { owner, member } = await createClub(server);
  const photoIds = [await addPhoto(member)];

  expect(
    (await owner.post("/diary/entries", entryFields({ photoIds }))).status,
  ).toBe(422);
});

it("refuses an entry with five photos", async () => {
  const diarist = await registerDiarist(server);
  const photoIds = await Promise.all(
    Array.from({ length: 5 }, () => addPhoto(diarist)),
  );

  const reply = await diarist.post("/diary/entries", entryFields({ photoIds }));

  expect(reply.body.fields).toEqual({
    photoIds: "K\u00a0zápisu se vejdou nejvýše 4 fotky.",
  });
});
