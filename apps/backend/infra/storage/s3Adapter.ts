import { AwsClient } from "aws4fetch";

import { checkedPath } from "./checkedPath";
import type { PhotoStorage } from "./photoStorage";

// Covers the retries too, and ends before the phone gives up at 15 seconds.
const TIMEOUT_MS = 10_000;

type S3Options = {
  /** `https://host/bucket` or `https://bucket.host`, with a folder after it if wanted. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
};

export function makeS3PhotoStorage({
  bucketUrl,
  ...credentials
}: S3Options): PhotoStorage {
  const client = new AwsClient({ ...credentials, service: "s3", retries: 2 });
  const base = bucketUrl.replace(/\/$/, "");

  /** The answer's body, or undefined when there is no such object. */
  async function request(
    method: string,
    path: string,
    body?: Uint8Array<ArrayBuffer>,
  ) {
    const response = await client.fetch(`${base}/${checkedPath(path)}`, {
      method,
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) return new Uint8Array(await response.arrayBuffer());

    // A missing bucket is a 404 as well, and must not pass for a missing photo.
    const code = /<Code>(\w+)<\/Code>/.exec(await response.text())?.[1];
    if (code === "NoSuchKey" && method !== "PUT") return undefined;
    throw new Error(
      `The photo store refused a ${method}: ${response.status}, ${code ?? "no code"}`,
    );
  }

  return {
    async write(path, bytes) {
      await request("PUT", path, new Uint8Array(bytes));
    },
    read: (path) => request("GET", path),
    async remove(path) {
      await request("DELETE", path);
    },
  };
}
