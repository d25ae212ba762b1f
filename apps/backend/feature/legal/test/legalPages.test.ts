import { makeClient } from "@lednacek/dev/testing/client";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();
const browser = makeClient(server);

it.each(["/privacy", "/terms", "/contact"])(
  "names the operator and their contact on %s",
  async (path) => {
    expect((await browser.get(path)).text).toMatch(
      /Spolek Ledňáček.*mailto:provoz@example.com/,
    );
  },
);

it.each(["/privacy", "/terms", "/delete-account"])(
  "links %s from the front page",
  async (path) => {
    expect((await browser.get("/")).text).toContain(`href="${path}"`);
  },
);

it("links the app's store from the front page", async () => {
  const appStoreUrl = "https://apps.example/lednacek";
  server.replace({
    settings: { ...server.dependencies.settings, appStoreUrl },
  });

  expect((await browser.get("/")).text).toContain(`href="${appStoreUrl}"`);
});
