import type { TestServer } from "./testServer";

async function findInLastMail(
  server: Pick<TestServer, "mails">,
  to: string,
  pattern: RegExp,
): Promise<string> {
  const mail = (await server.mails()).findLast((mail) => mail.to === to);
  const found = mail?.text.match(pattern)?.[0];
  if (!found) throw new Error(`The last mail to ${to} holds no ${pattern}`);
  return found;
}

/** The path of the link in the last mail to this address. */
export async function mailedPath(
  server: Pick<TestServer, "mails">,
  to: string,
): Promise<string> {
  return new URL(await findInLastMail(server, to, /https?:\S+/)).pathname;
}

export function mailedCode(
  server: Pick<TestServer, "mails">,
  to: string,
): Promise<string> {
  return findInLastMail(server, to, /\d{4} \d{4}/);
}

/** Presses a button of a page, as a browser would. */
export async function submitPage(
  server: Pick<TestServer, "send">,
  path: string,
  fields: Record<string, string> = {},
) {
  const { status, bytes } = await server.send({
    method: "POST",
    path,
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: new URLSearchParams(fields).toString(),
  });
  return { status, text: bytes.toString() };
}
