import { expect, it } from "vitest";

import { BLOCKED, changeUser, PENDING_CHILD } from "./changeUser";
import { furnishedServer } from "./everyRoute/furnishedServer";

const server = furnishedServer();

/** Of the routes that need a sign-in, those that do not refuse a member for being in this state. */
async function routesOpenIn(state) {
  const { member } = server.furnished();
  const open = [];
  for (const call of server.routes.map(server.validCall)) {
    await server.restore();
    const signedOut = await server.make({ ...call, token: "none" });
    if (signedOut.status !== 401) continue;

    await changeUser(server, member, state);
    const { text } = await server.make({ ...call, token: member.token });
    if (!text.includes(`"code":"${state.status}"`)) open.push(call.route);
  }
  return open.sort();
}

it.each([
  ["a waiting child", PENDING_CHILD],
  ["a blocked user", BLOCKED],
])("leaves %s nothing but their own account", async (_who, state) => {
  expect(await routesOpenIn(state)).toEqual([
    "DELETE /me",
    "GET /me",
    "GET /me/owned-activities",
    "PATCH /me",
    "POST /auth/logout",
    "POST /me/guardian/resend",
    "PUT /me/guardian",
    "PUT /me/push-token",
  ]);
});
