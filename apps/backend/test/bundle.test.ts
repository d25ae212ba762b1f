import { expect, it } from "vitest";

import {
  createAlwaysOpenClub,
  installationForTest,
  startForTest,
} from "./production";

it("finds the script that writes XLS from the production bundle", async () => {
  const { settings } = await installationForTest();
  const { member } = await createAlwaysOpenClub(await startForTest(settings));

  const { bytes } = await member.get("/export?format=xls");

  expect(bytes.toString("hex", 0, 4)).toBe("d0cf11e0");
});
