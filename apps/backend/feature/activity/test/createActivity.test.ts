import { createActivity } from "@lednacek/dev/testing/clubs";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

it("makes its creator the owner and only member", async () => {
  const owner = await registerPerson(server);

  const activity = await createActivity(owner);

  expect(activity).toMatchObject({
    ownerId: owner.id,
    memberCount: 1,
    membership: { role: "owner", state: "active" },
  });
});

it("offers a session that is running as the activity is created", async () => {
  const activity = await createActivity(await registerPerson(server));

  expect(activity.nextSessions[0]).toEqual({
    id: `${activity.id}_2027-01-09_0800`,
    startsAt: "2027-01-09T08:00:00+01:00",
    endsAt: "2027-01-09T09:00:00+01:00",
    opensAt: "2027-01-09T07:30:00+01:00",
    closesAt: "2027-01-09T10:00:00+01:00",
    placeName: "Branická pláž",
    oneOff: false,
    cancelReason: null,
    attended: false,
  });
});
