import { basename } from "node:path";

import { createClub } from "@lednacek/dev/testing/clubs";
import { addEntry, registerDiarist } from "@lednacek/dev/testing/diary";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { removeAbandonedPhotosJob } from "../photoJobs";
import { addPhoto, plainImage, upload } from "./photoFiles";

const server = serverForTests();

/** The ids of the photos whose files are still stored once every job has run. */
async function storedPhotoIds() {
  await server.runWaitingJobs();
  return [...server.dependencies.photoStorage.files.keys()].map((path) =>
    basename(path, ".jpg"),
  );
}

async function cleanUpAt(time: string) {
  await server.setClock(time);
  await removeAbandonedPhotosJob.run(server.dependencies);
}

it("removes the file of a photo taken out of its entry", async () => {
  const diarist = await registerDiarist(server);
  const [kept, removed] = [await addPhoto(diarist), await addPhoto(diarist)];
  const entry = await addEntry(diarist, { photoIds: [kept, removed] });

  await diarist.put(`/diary/entries/${entry.id}`, {
    ...entry,
    photoIds: [kept],
  });

  expect(await storedPhotoIds()).toEqual([kept]);
});

it("removes the files of a deleted entry", async () => {
  const diarist = await registerDiarist(server);
  const entry = await addEntry(diarist, {
    photoIds: [await addPhoto(diarist)],
  });

  await diarist.delete(`/diary/entries/${entry.id}`);

  expect(await storedPhotoIds()).toEqual([]);
});

it("keeps a photo that another entry still shows", async () => {
  const diarist = await registerDiarist(server);
  const photoIds = [await addPhoto(diarist)];
  await addEntry(diarist, { photoIds });
  const entry = await addEntry(diarist, { photoIds });

  await diarist.delete(`/diary/entries/${entry.id}`);

  expect(await storedPhotoIds()).toEqual(photoIds);
});

it("removes a photo whose entry was not saved within a day", async () => {
  const diarist = await registerDiarist(server);
  const saved = await addPhoto(diarist);
  await addEntry(diarist, { photoIds: [saved] });
  await addPhoto(diarist);

  await cleanUpAt("2027-01-10T08:11:00+01:00");

  expect(await storedPhotoIds()).toEqual([saved]);
});

it("keeps the photo of an editor left open overnight", async () => {
  const photoId = await addPhoto(await registerDiarist(server));

  await cleanUpAt("2027-01-10T03:40:00+01:00");

  expect(await storedPhotoIds()).toEqual([photoId]);
});

it("removes the files of a deleted account, and nobody else's", async () => {
  const { owner, member } = await createClub(server);
  const ownersPhoto = await addPhoto(owner);
  await addEntry(member, { photoIds: [await addPhoto(member)] });

  await member.delete("/me");

  expect(await storedPhotoIds()).toEqual([ownersPhoto]);
});

it("leaves no file when the account is deleted in the middle of an upload", async () => {
  const diarist = await registerDiarist(server);
  const storage = server.dependencies.photoStorage;
  const write: typeof storage.write = async (path, bytes) => {
    await diarist.delete("/me");
    await server.runJobs();
    await storage.write(path, bytes);
  };
  server.replace({ photoStorage: { ...storage, write } });

  const reply = await upload(diarist, await plainImage().jpeg().toBuffer());

  expect(reply.status).toBe(404);
  expect(await storedPhotoIds()).toEqual([]);
});
