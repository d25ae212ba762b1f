import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { pickPhotos } from "../photos";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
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

function userPicks(count, size) {
  launchImageLibraryAsync.mockResolvedValue({
    assets: Array(count).fill({ uri: "file:///photo.heic" }),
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

it("keeps to the limit when the picker does not", async () => {
  userPicks(5, { width: 800, height: 600 });

  expect(await pickPhotos(2)).toHaveLength(2);
});

it("keeps the other photos when one cannot be read", async () => {
  userPicks(2, { width: 800, height: 600 });
  ImageManipulator.manipulate.mockReturnValueOnce({
    renderAsync: () => Promise.reject(new Error("Unknown format")),
  });

  expect(await pickPhotos(4)).toMatchObject(["unreadable", { width: 800 }]);
});
