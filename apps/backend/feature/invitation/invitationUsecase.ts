import type { Invitation } from "@lednacek/types/invitation";

import type { Dependencies } from "../../dependencies";
import { randomToken } from "../../secretToken";
import {
  type ActivityRow,
  makeAccessRepository,
} from "../activity/accessRepository";
import {
  requireAdministrator,
  requireMember,
  requireNotArchived,
} from "../activity/accessRules";
import type { Caller } from "../auth/signInUsecase";
import { makeInvitationRepository } from "./invitationRepository";

const CODE_SHAPE = /^[\w-]+$/;

export function makeInvitationUsecase({ database, settings }: Dependencies) {
  const access = makeAccessRepository(database);
  const invitations = makeInvitationRepository(database);

  function toInvitation(code: string): Invitation {
    return { code, url: `${settings.publicUrl}/invitation/${code}` };
  }

  return {
    async read(caller: Caller, activityId: string): Promise<Invitation> {
      const { activity } = requireMember(
        await access.find(activityId, caller.id),
      );
      return toInvitation(activity.invitationCode);
    },

    renew(caller: Caller, activityId: string): Promise<Invitation> {
      return database.transaction(async (transaction) => {
        const { activity } = requireAdministrator(
          await makeAccessRepository(transaction).lockAndFind(
            activityId,
            caller.id,
          ),
        );
        requireNotArchived(activity);
        const code = randomToken();
        await makeInvitationRepository(transaction).replaceCode(
          activityId,
          code,
        );
        return toInvitation(code);
      });
    },

    async findActivity(code: string): Promise<ActivityRow | undefined> {
      return CODE_SHAPE.test(code) ? invitations.findActivity(code) : undefined;
    },
  };
}
