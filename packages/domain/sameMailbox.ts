// Most providers deliver `anna+mama@` to `anna@`.
function withoutTag(email: string): string {
  return email.replace(/\+[^@]*@/, "@");
}

export function isSameMailbox(first: string, second: string): boolean {
  return withoutTag(first) === withoutTag(second);
}
