import type { Activity } from "@lednacek/types/activity";

/** How the signed-in user stands to an activity. */
export function standingIn({
  membership,
}: Activity): Record<
  "isApplicant" | "isMember" | "administers" | "owns",
  boolean
> {
  const role = membership?.state === "active" ? membership.role : null;
  return {
    isApplicant: membership?.state === "pending",
    isMember: role !== null,
    administers: role === "admin" || role === "owner",
    owns: role === "owner",
  };
}
