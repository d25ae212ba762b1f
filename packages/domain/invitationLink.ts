export type InvitationTarget = { activityId: string; invitation: string };

const APP_LINK = /^lednacek:\/\/invitation\/([\da-f-]{36})\/([\w-]{1,64})\/?$/;

/** The link by which the invitation's page opens the app. */
export function toAppLink({
  activityId,
  invitation,
}: InvitationTarget): string {
  return `lednacek://invitation/${activityId}/${invitation}`;
}

/** Null for any other link. */
export function readAppLink(link: string): InvitationTarget | null {
  const [, activityId, invitation] = APP_LINK.exec(link) ?? [];
  return activityId && invitation ? { activityId, invitation } : null;
}
