import { makeApp } from "@lednacek/backend/app";
import type { Dependencies } from "@lednacek/backend/dependencies";

import { makeClient } from "../testing/client";
import { sendToApp } from "../testing/sendToApp";
import { LOGINS, SEED_PASSWORD } from "./logins";

export async function seed(dependencies: Dependencies): Promise<void> {
  const app = makeApp(dependencies);
  const visitor = makeClient({ send: (request) => sendToApp(app, request) });
  const names = [
    [LOGINS.member.email, "Jana Nováková"],
    [LOGINS.owner.email, "Věra Horáková"],
    [LOGINS.newcomer.email, "Karel Beneš"],
  ];
  for (const [email, displayName] of names) {
    await visitor.post("/auth/register", {
      email,
      displayName,
      birthDate: "1988-04-12",
      password: SEED_PASSWORD,
    });
  }
}
