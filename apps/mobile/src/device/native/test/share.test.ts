import { shareAsync } from "expo-sharing";

import { makeShare } from "../share";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create() {},
    write() {},
  })),
}));

const IMAGE = "file:///cache/post.png";

beforeEach(() => shareAsync.mockReset());

it("shares a file from the cache under its own name", async () => {
  await makeShare().file({
    name: "dochazka.csv",
    mimeType: "text/csv",
    bytes: new Uint8Array(),
  });

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/dochazka.csv", {
    mimeType: "text/csv",
  });
});

it("opens one sheet for a double tap", async () => {
  const share = makeShare();

  await Promise.all([share.image(IMAGE), share.image(IMAGE)]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it("opens the sheet again after a failure", async () => {
  const share = makeShare();
  shareAsync.mockRejectedValueOnce(new Error("no activity"));
  await share.image(IMAGE).catch(() => {});

  await share.image(IMAGE);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});
