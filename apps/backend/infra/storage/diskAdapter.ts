import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import { checkedPath } from "./checkedPath";
import type { PhotoStorage } from "./photoStorage";

const OWNER_ONLY = 0o600;

function isMissing(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ENOENT";
}

export function makeDiskPhotoStorage(directory: string): PhotoStorage {
  const fileAt = (path: string) => join(directory, checkedPath(path));

  return {
    async write(path, bytes) {
      const file = fileAt(path);
      await mkdir(dirname(file), { recursive: true });

      // Renamed into place once whole, so that a full disk leaves no half of a photo.
      const draft = `${file}.${randomUUID()}.part`;
      try {
        await writeFile(draft, bytes, { mode: OWNER_ONLY, flush: true });
        await rename(draft, file);
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
    },

    async read(path) {
      try {
        return await readFile(fileAt(path));
      } catch (error) {
        if (isMissing(error)) return undefined;
        throw error;
      }
    },

    async remove(path) {
      await rm(fileAt(path), { force: true });
    },
  };
}
