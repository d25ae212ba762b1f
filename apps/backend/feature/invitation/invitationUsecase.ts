import type { Invitation } from "@lednacek/types/invitation";

import type { Dependencies } from "../../dependencies";
import { randomToken } from "../../secretToken";
import {
  type ActivityRow,
  makeAccessRepository,
} from "../activity/accessRepository";
import { requireMember } from "../activity/accessRules";
import { makeManageActivity } from "../activity/changeActivity";
import { makeInvitationRepository } from "./invitationRepository";

const CODE_SHAPE = /^[\w-]+$/;

export function makeInvitationUsecase(dependencies: Dependencies) {
  const { database, settings } = dependencies;
  const manageActivity = makeManageActivity(dependencies);
  const access = makeAccessRepository(database);
  const invitations = makeInvitationRepository(database);

  function toInvitation(code: string): Invitation {
    return { code, url: `${settings.publicUrl}/invitation/${code}` };
  }

  return {
    async read(userId: string, activityId: string): Promise<Invitation> {
      const { activity } = requireMember(await access.find(activityId, userId));
      return toInvitation(activity.invitationCode);
    },

    renew(userId: string, activityId: string): Promise<Invitation> {
      return manageActivity(userId, activityId, async ({ transaction }) => {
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
