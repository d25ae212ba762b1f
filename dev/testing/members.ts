import type { MemberList } from "@lednacek/types/membership";

import { bodyOf, type Client } from "./client";
import { addMember } from "./clubs";
import type { TestServer } from "./testServer";

type WithId = { id: string };

export function memberPath(activity: WithId, person: WithId): string {
  return `/activities/${activity.id}/members/${person.id}`;
}

export function promote(owner: Client, activity: WithId, member: WithId) {
  return bodyOf(
    owner.put(`${memberPath(activity, member)}/role`, { role: "admin" }),
  );
}

/** For a public activity. */
export async function addAdministrator(
  server: Pick<TestServer, "send">,
  owner: Client,
  activity: WithId,
) {
  const administrator = await addMember(server, activity, "Milan Řezníček");
  await promote(owner, activity, administrator);
  return administrator;
}

/** The member list as this reader sees it: `{ "Věra Horáková": "owner" }`. */
export async function rolesByName(reader: Client, activity: WithId) {
  const list: MemberList = await bodyOf(
    reader.get(`/activities/${activity.id}/members`),
  );
  return Object.fromEntries(
    list.members.map((member) => [member.displayName, member.role]),
  );
}

export function sendNotice(
  author: Client,
  activity: WithId,
  changes: object = {},
) {
  return bodyOf(
    author.post(`/activities/${activity.id}/notices`, {
      title: "Sraz u loděnice",
      body: "Schody jsou zavřené.",
      ...changes,
    }),
  );
}
