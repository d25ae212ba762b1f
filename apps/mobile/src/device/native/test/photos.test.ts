import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { pickPhotos } from "../photos";
import { runningOn } from "./runningOn";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
  ImageManipulator: { manipulate: jest.fn() },
}));

function imageOf(size) {
  const saveAsync = async ({ format }) => ({
    ...size,
    uri: `file:///saved.${format}`,
  });
  return {
    resize: imageOf,
    renderAsync: async () => ({ ...size, saveAsync, release() {} }),
    release() {},
  };
}

function userPicks(count, size, mimeType = "image/heic") {
  launchImageLibraryAsync.mockResolvedValue({
    assets: Array(count).fill({ uri: "file:///picked", mimeType }),
  });
  ImageManipulator.manipulate.mockReturnValue(imageOf(size));
}

it("gives no photos when the picker is cancelled", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos(4)).toEqual([]);
});

it("shrinks a large photo to 1920 on its longer side", async () => {
  userPicks(1, { width: 3000, height: 4000 });

  expect(await pickPhotos(4)).toMatchObject([{ width: 1440, height: 1920 }]);
});

it("turns a small photo into a JPEG of the same size", async () => {
  userPicks(1, { width: 800, height: 600 });

  expect(await pickPhotos(4)).toMatchObject([
    { uri: "file:///saved.jpeg", width: 800, height: 600 },
  ]);
});

it("keeps a PNG's transparency on Android", async () => {
  runningOn("android");
  userPicks(1, { width: 800, height: 600 }, "image/png");

  expect(await pickPhotos(4)).toMatchObject([{ uri: "file:///saved.webp" }]);
});

it("keeps the other photos when one cannot be read", async () => {
  userPicks(2, { width: 800, height: 600 });
  ImageManipulator.manipulate.mockReturnValueOnce({
    renderAsync: () => Promise.reject(new Error("Unknown format")),
  });

  expect(await pickPhotos(4)).toMatchObject(["unreadable", { width: 800 }]);
});
