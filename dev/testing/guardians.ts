import type { Registration } from "@lednacek/types/auth";

import { mailedPath, submitPage } from "./mails";
import { registerPerson } from "./people";
import type { TestServer } from "./testServer";

export const GUARDIAN = "maminka@example.com";

/** A twelve-year-old who waits for `GUARDIAN`. */
export function registerChild(
  server: Pick<TestServer, "send">,
  details: Partial<Registration> = {},
) {
  return registerPerson(server, {
    displayName: "Matěj Horák",
    birthDate: "2014-06-01",
    guardianContact: GUARDIAN,
    ...details,
  });
}

/** The guardian follows their last mail and presses a button. */
export async function guardianDecides(
  server: Pick<TestServer, "send" | "mails">,
  decision: "approved" | "declined" | "withdrawn",
) {
  return submitPage(server, await mailedPath(server, GUARDIAN), { decision });
}
