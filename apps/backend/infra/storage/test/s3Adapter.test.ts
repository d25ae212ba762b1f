import { expect, it } from "vitest";

import { inTurn } from "../../test/localServer";
import { PHOTO, s3Error, startS3 } from "./stores";

it("puts a photo into the bucket with a signature for its region", async () => {
  const { storage, requests } = await startS3();

  await storage.write("ab/1.jpg", PHOTO);

  expect(requests[0]).toMatchObject({
    method: "PUT",
    path: "/photos/ab/1.jpg",
    headers: {
      "content-length": "4",
      authorization: expect.stringMatching(
        /^AWS4-HMAC-SHA256 Credential=club\/\d{8}\/eu-central-1\/s3\/aws4_request,/,
      ),
    },
  });
});

it("repeats a write that the store was too busy for", async () => {
  const { storage, requests } = await startS3(
    inTurn(s3Error(503, "SlowDown"), { status: 200 }),
  );

  await storage.write("1.jpg", PHOTO);

  expect([...requests[1].body]).toEqual([255, 216, 0, 128]);
});

it("gives up after three tries", async () => {
  const { storage, requests } = await startS3(() => ({ status: 502 }));

  await expect(storage.write("1.jpg", PHOTO)).rejects.toThrow("502, no code");

  expect(requests).toHaveLength(3);
});

it("names the store's reason for a refusal", async () => {
  const { storage } = await startS3(() => s3Error(403, "AccessDenied"));

  await expect(storage.remove("1.jpg")).rejects.toThrow(
    "The photo store refused a DELETE: 403, AccessDenied",
  );
});

it("does not pass a missing bucket off as a missing photo", async () => {
  const { storage } = await startS3(() => s3Error(404, "NoSuchBucket"));

  await expect(storage.read("1.jpg")).rejects.toThrow("404, NoSuchBucket");
});
