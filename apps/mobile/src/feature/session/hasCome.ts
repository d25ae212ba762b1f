/** Whether it is `time` or later. The two may have different offsets, so their text cannot tell. */
export function hasCome(time: string, now: string): boolean {
  return Date.parse(time) <= Date.parse(now);
}
