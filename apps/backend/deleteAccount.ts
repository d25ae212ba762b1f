// The operator's command, for a written request: npm run account:delete -- <email> [--confirm]
import { emailSchema } from "@lednacek/types/fields";
import { pino } from "pino";
import { z } from "zod";

import { databaseConfigSchema, readConfig } from "./config";
import { makeDeletionUsecase } from "./feature/account/deletionUsecase";
import { makeUserRepository } from "./feature/account/userRepository";
import { toUser } from "./feature/account/userView";
import { connect } from "./infra/database/database";

const command = z
  .tuple([emailSchema, z.literal("--confirm").optional()])
  .safeParse(process.argv.slice(2));
if (!command.success) {
  console.error("Usage: npm run account:delete -- <email> [--confirm]");
  process.exit(2);
}

const [email, confirmation] = command.data;
const database = connect(readConfig(databaseConfigSchema).DATABASE_URL, pino());
const deletion = makeDeletionUsecase({ database, clock: () => new Date() });

const user = await makeUserRepository(database).findByEmail(email);
if (!user) {
  console.error(`No account has the address ${email}.`);
  process.exit(1);
}

// Only the user or a child's guardian may ask, so the operator sees who they are first.
console.log(`Account: ${user.displayName} <${email}>, id ${user.id}`);
console.log(`Guardian: ${toUser(user, new Date()).guardianContact ?? "none"}`);
for (const { name, fate } of await deletion.listOwned(user.id))
  console.log(`Owns: ${name}, ${fate} with the account`);

if (confirmation) {
  await deletion.deleteAccount(user.id);
  console.log("The account is deleted.");
} else {
  console.log("Nothing has changed. Add --confirm to delete it for good.");
}
await database.$client.end();
