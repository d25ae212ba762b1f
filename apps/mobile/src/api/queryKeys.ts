/** Every query key starts with one of these, so a save can refresh a whole area. */
export const queryRoots = {
  me: ["me"],
  activities: ["activities"],
  diary: ["diary"],
} as const;
