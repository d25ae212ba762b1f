import { randomUUID } from "node:crypto";

import type { Registration, SignedIn } from "@lednacek/types/auth";

import { bodyOf, makeClient } from "./client";
import type { TestServer } from "./testServer";

export const TEST_PASSWORD = "studena-voda";

export type Person = Awaited<ReturnType<typeof registerPerson>>;

/** A new adult, unless the birth date says otherwise, with a client that calls the API as them. */
export async function registerPerson(
  server: Pick<TestServer, "send">,
  details: Partial<Registration> = {},
) {
  const { token, user }: SignedIn = await bodyOf(
    makeClient(server).post("/auth/register", {
      displayName: "Jana Nováková",
      birthDate: "1988-04-12",
      email: `${randomUUID()}@example.com`,
      password: TEST_PASSWORD,
      guardianContact: "rodic@example.com",
      ...details,
    }),
  );
  return {
    ...makeClient(server, token),
    id: user.id,
    email: user.email,
    token,
  };
}
