import { describe, expect, it } from "vitest";

import { PHOTO, startDisk, startS3 } from "./stores";

describe.each([
  ["on disk", startDisk],
  ["in S3", startS3],
])("photo storage %s", (_name, start) => {
  it("reads back the bytes that were written", async () => {
    const { storage } = await start();

    await storage.write("ab/1.jpg", PHOTO);

    expect([...(await storage.read("ab/1.jpg"))]).toEqual([255, 216, 0, 128]);
  });

  it("keeps the later of two writes", async () => {
    const { storage } = await start();
    await storage.write("1.jpg", PHOTO);

    await storage.write("1.jpg", Buffer.from([7]));

    expect([...(await storage.read("1.jpg"))]).toEqual([7]);
  });

  it("has nothing at a path that was never written", async () => {
    const { storage } = await start();

    expect(await storage.read("ab/1.jpg")).toBeUndefined();
  });

  it("removes a photo", async () => {
    const { storage } = await start();
    await storage.write("1.jpg", PHOTO);

    await storage.remove("1.jpg");

    expect(await storage.read("1.jpg")).toBeUndefined();
  });

  it("does not mind removing a missing photo", async () => {
    const { storage } = await start();

    await expect(storage.remove("ab/1.jpg")).resolves.toBeUndefined();
  });

  it.each(["../1.jpg", "/1.jpg", "%2e%2e/1.jpg", "1.jpg?acl", ""])(
    "refuses the path '%s'",
    async (path) => {
      const { storage } = await start();

      await expect(storage.write(path, PHOTO)).rejects.toThrow("plain names");
      await expect(storage.read(path)).rejects.toThrow("plain names");
      await expect(storage.remove(path)).rejects.toThrow("plain names");
    },
  );
});
