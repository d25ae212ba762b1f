/** Keeps the kind of error and where it arose. Its message and properties may quote a user's data. */
export function withoutData(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(typeof thrown);
  const frames =
    thrown.stack?.replace(thrown.message, "").match(/^ +at .*$/gm) ?? [];
  const error = new Error(thrown.name);
  error.stack = [thrown.name, ...frames].join("\n");
  return error;
}
