import { inspect } from "node:util";

import { serverForScreens } from "../../test/serverForScreens";
import { makeApiClient } from "../apiClient";
import { problemOf } from "../apiProblem";

const server = serverForScreens();

const clientWithUnknownToken = () =>
  makeApiClient({
    apiUrl: server.url,
    headers: { Authorization: "Bearer secret-token" },
    onServerTime: () => {},
    onUnauthorized: () => {},
    onUnreachable: () => {},
  });

it("keeps the token and the request's body out of an error", async () => {
  const error = await clientWithUnknownToken()
    .post("/sessions/1/checkin", { lat: 50.00072 })
    .catch((thrown) => thrown);

  expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(
    /secret-token|50\.00072/,
  );
});

it("reads the refusal of a call that asked for a file", async () => {
  const error = await clientWithUnknownToken()
    .get("/export", { responseType: "arraybuffer" })
    .catch((thrown) => thrown);

  expect(problemOf(error)).toMatchObject({
    kind: "refused",
    status: 401,
    code: "signedOut",
  });
});
