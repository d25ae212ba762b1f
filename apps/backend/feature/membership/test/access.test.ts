import {
  bodyOf,
  type Client,
  makeClient,
  type Reply,
} from "@lednacek/dev/testing/client";
import {
  activityFields,
  addMember,
  createClub,
} from "@lednacek/dev/testing/clubs";
import {
  addAdministrator,
  memberPath,
  sendNotice,
} from "@lednacek/dev/testing/members";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { changeUser, PENDING_CHILD } from "../../../test/changeUser";
import { serverForTests } from "../../../test/serverForTests";
import { makeModerationUsecase } from "../../report/moderationUsecase";
import { activityRoutes, type Ids } from "./activityRoutes";

const server = serverForTests();
const routes = Object.keys(activityRoutes);

const anybody = {
  visitor: "401 signedOut",
  pendingChild: "403 pendingGuardian",
  stranger: "allowed",
  removed: "allowed",
  applicant: "allowed",
  member: "allowed",
  administrator: "allowed",
  owner: "allowed",
};
const applicantsAndMembers = {
  ...anybody,
  stranger: "403 membersOnly",
  removed: "403 membersOnly",
};
const members = { ...applicantsAndMembers, applicant: "403 membersOnly" };
const EXPECTED = {
  anybody,
  applicantsAndMembers,
  members,
  administrators: { ...members, member: "403 administratorsOnly" },
  owner: {
    ...members,
    member: "403 ownerOnly",
    administrator: "403 ownerOnly",
  },
};

/** One person of each standing. The removed member and the pending child were administrators. */
async function createEverybody({ listed = true } = {}) {
  const { owner, activity, member, session } = await createClub(server);
  const [administrator, removed, pendingChild, bystander, stranger] =
    await Promise.all([
      addAdministrator(server, owner, activity),
      addAdministrator(server, owner, activity),
      addAdministrator(server, owner, activity),
      addMember(server, activity),
      registerPerson(server),
    ]);
  await bodyOf(owner.delete(memberPath(activity, removed)));
  await changeUser(server, pendingChild, PENDING_CHILD);

  const edit = (changes: object) =>
    bodyOf(owner.put(`/activities/${activity.id}`, activityFields(changes)));
  await edit({ visibility: "approval" });
  const applicant = await addMember(server, activity);
  await edit({ visibility: "approval", listed });

  const notice = await sendNotice(owner, activity);
  const visitor = makeClient(server);
  return {
    people: {
      visitor,
      pendingChild,
      stranger,
      removed,
      applicant,
      member,
      administrator,
      owner,
    },
    ids: {
      activityId: activity.id,
      sessionId: session.id,
      userId: bystander.id,
      noticeId: notice.id,
    },
  };
}

function verdictOf({ status, body }: Reply) {
  // Each request is well formed, so a 422 comes after the permissions: the previous person has
  // already removed that member, say.
  return status < 300 || status === 422 ? "allowed" : `${status} ${body.code}`;
}

async function attempt(person: Client, route: string, ids: Ids) {
  const { query = "", body } = activityRoutes[route] ?? {};
  const [method = "", pattern] = route.split(" ");
  const path = `${pattern}${query}`.replace(
    /:(\w+)/g,
    (_match, name: keyof Ids) => ids[name],
  );
  return verdictOf(
    await person.send(method, path, body && JSON.stringify(body(ids))),
  );
}

async function routesThatAdmitItExists(person: Client, ids: Ids) {
  const verdicts = await Promise.all(
    routes.map((route) => attempt(person, route, ids)),
  );
  return routes.filter((_route, index) => verdicts[index] !== "404 notFound");
}

it("has every route of an activity in its table", () => {
  const served = server
    .app()
    .routes.filter(({ path }) =>
      /^\/(activities\/|sessions|ranking)/.test(path),
    )
    .map(({ method, path }) => `${method} ${path}`);

  expect(new Set(routes)).toEqual(new Set(served));
});

it.each(
  Object.entries(activityRoutes).map(
    ([route, rule]) => [route, rule.for] as const,
  ),
)("keeps %s for %s", async (route, audience) => {
  const { people, ids } = await createEverybody();

  const verdicts: Record<string, string> = {};
  for (const [standing, person] of Object.entries(people))
    verdicts[standing] = await attempt(person, route, ids);

  expect(verdicts).toEqual(EXPECTED[audience]);
});

it.each(["stranger", "removed"] as const)(
  "hides an unlisted activity from an outsider (%s) on every route",
  async (standing) => {
    const { people, ids } = await createEverybody({ listed: false });

    expect(await routesThatAdmitItExists(people[standing], ids)).toEqual([]);
  },
);

it("hides what the operator took down from its owner on every route", async () => {
  const { people, ids } = await createEverybody();

  await makeModerationUsecase(server.dependencies).hideActivity(ids.activityId);

  expect(await routesThatAdmitItExists(people.owner, ids)).toEqual([]);
});
