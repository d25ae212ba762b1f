import type { Role } from "./vocabulary";

/** Owners and administrators manage an activity until it is archived. */
export function canManage(
  role: Role,
  activity: { archived: boolean },
): boolean {
  return role !== "member" && !activity.archived;
}
