import { mkdir, readdir, stat } from "node:fs/promises";
import { join } from "node:path";

import { expect, it } from "vitest";

import { PHOTO, startDisk } from "./stores";

it("keeps a photo from the machine's other users", async () => {
  const { storage, directory } = await startDisk();

  await storage.write("1.jpg", PHOTO);

  const { mode } = await stat(join(directory, "1.jpg"));
  expect(mode & 0o777).toBe(0o600);
});

it("leaves nothing behind when a write fails", async () => {
  const { storage, directory } = await startDisk();
  await mkdir(join(directory, "folder"), { recursive: true });

  await expect(storage.write("folder", PHOTO)).rejects.toThrow("EISDIR");

  expect(await readdir(directory)).toEqual(["folder"]);
});

it("does not pass a failed read off as a missing photo", async () => {
  const { storage, directory } = await startDisk();
  await mkdir(join(directory, "folder"), { recursive: true });

  await expect(storage.read("folder")).rejects.toThrow("EISDIR");
});
