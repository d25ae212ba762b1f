import { requestPermissionsAsync } from "expo-media-library";
import { PixelRatio } from "react-native";
import { captureRef } from "react-native-view-shot";

import { images } from "../images";
import { runningOn } from "./runningOn";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const POST = { width: 1080, height: 1350 };

it.each([
  ["ios", { width: 360, height: 450 }],
  ["android", { width: 1080, height: 1350 }],
])("on a 3× %s screen asks for a post as %j", async (system, size) => {
  runningOn(system);
  jest.spyOn(PixelRatio, "get").mockReturnValue(3);
  captureRef.mockResolvedValue("/cache/post.png");

  await images.capture({}, POST);

  expect(captureRef.mock.lastCall[1]).toMatchObject(size);
});

it.each(["/cache/post.png", "file:///cache/post.png"])(
  "makes a file address of %s",
  async (path) => {
    captureRef.mockResolvedValue(path);

    expect(await images.capture({}, POST)).toBe("file:///cache/post.png");
  },
);

it.each([
  ["ios", "18.0", "denied"],
  ["android", 29, "denied"],
  ["android", 30, "saved"],
])(
  "without a gallery permission on %s %s, an image is %s",
  async (system, version, outcome) => {
    runningOn(system, version);
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await images.saveToGallery("file:///cache/post.png")).toBe(outcome);
  },
);
