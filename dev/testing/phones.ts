import { bodyOf, type Client } from "./client";
import type { TestServer } from "./testServer";

/** Gives each person a phone whose push token is their key: `{ owner, member }`. */
export async function registerPhones(
  people: Record<string, Client>,
): Promise<void> {
  for (const [token, person] of Object.entries(people))
    await bodyOf(person.put("/me/push-token", { token, platform: "android" }));
}

/** The token of a phone for each push that it has got so far, in alphabetical order. */
export async function phonesReached(
  server: Pick<TestServer, "pushes">,
): Promise<string[]> {
  const pushes = await server.pushes();
  return pushes
    .flatMap(({ tokens }) => tokens.map(({ token }) => token))
    .sort();
}

/** The text of each push so far, with plain spaces. */
export async function pushedTexts(
  server: Pick<TestServer, "pushes">,
): Promise<string[]> {
  const pushes = await server.pushes();
  return pushes.map(({ message }) => message.body.replaceAll("\u00a0", " "));
}
