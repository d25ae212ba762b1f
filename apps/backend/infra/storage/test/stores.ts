import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { onTestFinished } from "vitest";

import { startLocalServer } from "../../test/localServer";
import { makeDiskPhotoStorage } from "../diskAdapter";
import { makeS3PhotoStorage } from "../s3Adapter";

export const PHOTO = new Uint8Array([255, 216, 0, 128]);

export async function startDisk() {
  const parent = await mkdtemp(join(tmpdir(), "lednacek-"));
  onTestFinished(() => rm(parent, { recursive: true }));
  const directory = join(parent, "photos");
  return { storage: makeDiskPhotoStorage(directory), directory };
}

export function s3Error(status, code) {
  return { status, body: `<Error><Code>${code}</Code></Error>` };
}

function emptyBucket() {
  const objects = new Map();
  return ({ method, path, body }) => {
    if (method === "PUT") {
      objects.set(path, body);
      return { status: 200 };
    }
    if (method === "DELETE") {
      objects.delete(path);
      return { status: 204 };
    }
    if (!objects.has(path)) return s3Error(404, "NoSuchKey");
    return { status: 200, body: objects.get(path) };
  };
}

export async function startS3(answer = emptyBucket()) {
  const { url, requests } = await startLocalServer(answer);
  const storage = makeS3PhotoStorage({
    bucketUrl: `${url}/photos/`,
    region: "eu-central-1",
    accessKeyId: "club",
    secretAccessKey: "secret",
  });
  return { storage, requests };
}
