import { expect, it } from "vitest";

import { putBehindProxy } from "./behindProxy";
import { serverForTests } from "./serverForTests";

const server = serverForTests();

async function openInBrowser(path) {
  const { status, bytes } = await server.send({
    method: "GET",
    path,
    headers: { Accept: "text/html,application/xhtml+xml,*/*;q=0.8" },
  });
  return { status, text: bytes.toString() };
}

it("tells a browser on a page that the service is out", async () => {
  const proxy = await putBehindProxy(server);
  proxy.closeConnections();

  expect(await openInBrowser("/guardian/approval/abc")).toEqual({
    status: 503,
    text: expect.stringContaining(
      "<p>Služba je teď nedostupná. Zkuste to prosím za chvíli.</p>",
    ),
  });
});

it("tells a browser with half of a link to check it, not to sign in", async () => {
  expect(await openInBrowser("/guardian/appro")).toEqual({
    status: 404,
    text: expect.stringContaining("jestli je odkaz celý"),
  });
});
