import { users } from "@lednacek/drizzle/schema/users";
import { eq } from "drizzle-orm";

import type { Dependencies } from "../dependencies";

export const APPROVED_CHILD = {
  birthDate: "2014-06-01",
  guardianApprovedAt: new Date("2027-01-02"),
};
export const PENDING_CHILD = {
  birthDate: "2014-06-01",
  status: "pendingGuardian",
} as const;
export const BLOCKED = { status: "blocked" } as const;

/** Puts somebody who is already in an activity into a state that takes many steps to reach. */
export async function changeUser(
  server: { dependencies: Dependencies },
  person: { id: string },
  changes: Partial<typeof users.$inferInsert>,
) {
  await server.dependencies.database
    .update(users)
    .set(changes)
    .where(eq(users.id, person.id));
}
