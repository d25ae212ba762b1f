import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const onPath = NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  const chromium = CHROMIUM_PATH || onPath.find((path) => existsSync(path));
  if (!chromium)
    throw new Error(
      "Journeys need Chromium: put it on PATH or set CHROMIUM_PATH.",
    );
  return chromium;
}
