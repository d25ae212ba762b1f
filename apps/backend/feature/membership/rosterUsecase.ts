import { memberNameFor } from "@lednacek/domain/memberName";
import { toPragueTime } from "@lednacek/domain/pragueTime";
import { canManage } from "@lednacek/domain/roles";
import type { MemberList } from "@lednacek/types/membership";

import type { Dependencies } from "../../dependencies";
import { makeAccessRepository } from "../activity/accessRepository";
import { requireMember } from "../activity/accessRules";
import { makeRosterRepository } from "./rosterRepository";

export function makeRosterUsecase({ database, clock }: Dependencies) {
  const access = makeAccessRepository(database);
  const roster = makeRosterRepository(database);

  return {
    async list(userId: string, activityId: string): Promise<MemberList> {
      const reader = requireMember(await access.find(activityId, userId));
      const people = await roster.list(activityId, clock());
      const members = people.filter(({ state }) => state === "active");
      const applicants = canManage(reader.role, reader.activity)
        ? people.filter(({ state }) => state === "pending")
        : [];

      return {
        activityName: reader.activity.name,
        role: reader.role,
        archived: reader.activity.archived,
        members: members.map((member) => ({
          userId: member.userId,
          displayName: memberNameFor(reader, member.displayName),
          role: member.role,
          joinedAt: toPragueTime(member.since),
        })),
        requests: applicants.map((applicant) => ({
          userId: applicant.userId,
          displayName: applicant.displayName,
          requestedAt: toPragueTime(applicant.since),
          turnedAwayBefore: applicant.needsApproval,
        })),
      };
    },
  };
}
