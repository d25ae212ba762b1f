import type { Activity } from "@lednacek/types/activity";

type Standing = {
  isApplicant: boolean;
  isMember: boolean;
  isAdministrator: boolean;
  isOwner: boolean;
};

/** How the signed-in user stands to an activity. */
export function standingIn({ membership }: Activity): Standing {
  const role = membership?.state === "active" ? membership.role : null;
  return {
    isApplicant: membership?.state === "pending",
    isMember: role !== null,
    isAdministrator: role === "admin" || role === "owner",
    isOwner: role === "owner",
  };
}
