import { cancelSession } from "@lednacek/dev/testing/attendance";
import { addMember, createClub } from "@lednacek/dev/testing/clubs";
import {
  addAdministrator,
  memberPath,
  sendNotice,
} from "@lednacek/dev/testing/members";
import { phonesReached, registerPhones } from "@lednacek/dev/testing/phones";
import { expect, it } from "vitest";

import { BLOCKED, changeUser, PENDING_CHILD } from "../../../test/changeUser";
import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

it("pushes a notice to the members but not to its author", async () => {
  const { owner, member, activity } = await createClub(server);
  await registerPhones({ owner, member });

  await sendNotice(owner, activity);

  expect(await server.pushes()).toEqual([
    {
      tokens: [{ token: "member", platform: "android" }],
      message: {
        title: "Sraz u loděnice · Otužilci Braník",
        body: "Schody jsou zavřené.",
        data: { name: "Notices", activityId: activity.id },
      },
    },
  ]);
});

it("pushes no notice to an applicant", async () => {
  const { owner, member, activity } = await createClub(server, {
    visibility: "approval",
  });
  await registerPhones({ member });

  await sendNotice(owner, activity);

  expect(await phonesReached(server)).toEqual([]);
});

it.each([
  ["a child who waits for a guardian", PENDING_CHILD],
  ["a blocked user", BLOCKED],
  ["a member who has turned notices off", { notifyNotices: false }],
])("pushes no notice to %s", async (_who, state) => {
  const { owner, member, activity } = await createClub(server);
  await registerPhones({ member });
  await changeUser(server, member, state);

  await sendNotice(owner, activity);

  expect(await phonesReached(server)).toEqual([]);
});

it("tells the owner and administrators, and no member, of a join request", async () => {
  const { owner, member, activity } = await createClub(server);
  const administrator = await addAdministrator(server, owner, activity);
  const removed = await addMember(server, activity);
  await owner.delete(memberPath(activity, removed));
  await registerPhones({ owner, administrator, member, removed });

  await removed.post(`/activities/${activity.id}/join`);

  expect(await phonesReached(server)).toEqual(["administrator", "owner"]);
});

it("tells of a repeated join request once", async () => {
  const { owner, member, activity } = await createClub(server, {
    visibility: "approval",
  });
  await registerPhones({ owner });

  await member.post(`/activities/${activity.id}/join`);

  expect(await server.pushes()).toMatchObject([
    { message: { data: { name: "Members", activityId: activity.id } } },
  ]);
});

it("obeys the toggle for join requests", async () => {
  const { owner } = await createClub(server, { visibility: "approval" });
  await registerPhones({ owner });

  await changeUser(server, owner, { notifyJoinRequests: false });

  expect(await phonesReached(server)).toEqual([]);
});

it.each([
  ["approve", "Vaše žádost je schválená. Vítejte!"],
  ["reject", "Správce vaši žádost o\u00a0členství nepřijal."],
])(
  "tells the applicant alone of the decision to %s",
  async (decision, body) => {
    const { owner, member, activity } = await createClub(server, {
      visibility: "approval",
    });
    await server.runJobs();
    await registerPhones({ owner, member });

    await owner.post(`${memberPath(activity, member)}/${decision}`);

    expect(await server.pushes()).toMatchObject([
      { tokens: [{ token: "member" }], message: { body } },
    ]);
  },
);

it("obeys the toggle for decisions", async () => {
  const { owner, member, activity } = await createClub(server, {
    visibility: "approval",
  });
  await registerPhones({ member });
  await changeUser(server, member, { notifyJoinDecisions: false });

  await owner.post(`${memberPath(activity, member)}/approve`);

  expect(await phonesReached(server)).toEqual([]);
});

it("obeys the toggle for session changes", async () => {
  const { owner, member, activity } = await createClub(server);
  const silenced = await addMember(server, activity);
  await registerPhones({ member, silenced });
  await changeUser(server, silenced, { notifySessionChanges: false });

  await cancelSession(owner, activity.nextSessions[1]);

  expect(await phonesReached(server)).toEqual(["member"]);
});
