import { toSearchText } from "@lednacek/domain/searchText";
import { t } from "@lednacek/i18n";
import type {
  JoinRequest,
  Member,
  MemberList,
} from "@lednacek/types/membership";
import { useMemo, useState } from "react";

import { useMembers } from "./membershipQueries";

type ListedPerson = { section: string; person: Member | JoinRequest };

function inSections(
  { requests, members }: MemberList,
  search: string,
): ListedPerson[] {
  const words = toSearchText(search).split(/\s+/);
  const withRole = (role: Member["role"]) =>
    members.filter((member) => member.role === role);

  function section(
    title: string,
    people: ListedPerson["person"][],
  ): ListedPerson[] {
    const found = people.filter(({ displayName }) =>
      words.every((word) => toSearchText(displayName).includes(word)),
    );
    return found.map((person) => ({
      section: `${title} · ${found.length}`,
      person,
    }));
  }

  return [
    ...section(t("membership:section.requests"), requests),
    ...section(t("membership:section.administrators"), [
      ...withRole("owner"),
      ...withRole("admin"),
    ]),
    ...section(t("membership:section.members"), withRole("member")),
  ];
}

export function useMemberList(activityId: string) {
  const query = useMembers(activityId);
  const [search, setSearch] = useState("");
  const people = useMemo(
    () => query.data && inSections(query.data, search),
    [query.data, search],
  );

  return { query, people, search, setSearch };
}
