import { expect, it } from "vitest";

import { readAppLink, toAppLink } from "../invitationLink";

const activityId = "0b6f3c1e-7a52-4d0c-9a41-5f2e8c7d1b90";

it("reads the link that it wrote", () => {
  const target = { activityId, invitation: "a-B_9" };

  expect(readAppLink(toAppLink(target))).toEqual(target);
});

it.each([
  "lednacek://oauthredirect?code=1",
  "lednacek://invitation/../me",
  `lednacek://invitation/${activityId}`,
])("finds no invitation in %s", (link) => {
  expect(readAppLink(link)).toBeNull();
});
