export function InvitationLinks() {
  return null;
}
