import type { TestServer } from "@lednacek/dev/testing/testServer";

/** The text of each push so far, with plain spaces. */
export async function pushedTexts(
  server: Pick<TestServer, "pushes">,
): Promise<string[]> {
  const pushes = await server.pushes();
  return pushes.map(({ message }) => message.body.replaceAll("\u00a0", " "));
}
