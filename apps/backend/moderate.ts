// The operator's command: npm run moderate -- <action> <id>
import { idSchema } from "@lednacek/types/fields";
import { pino } from "pino";
import { z } from "zod";

import { databaseConfigSchema, readConfig } from "./config";
import { makeModerationUsecase } from "./feature/report/moderationUsecase";
import { connect } from "./infra/database/database";

const ACTIONS = [
  "block-user",
  "unblock-user",
  "hide-activity",
  "show-activity",
] as const;

const command = z
  .tuple([z.enum(ACTIONS), idSchema])
  .safeParse(process.argv.slice(2));
if (!command.success) {
  console.error(`Usage: npm run moderate -- <${ACTIONS.join("|")}> <id>`);
  process.exit(2);
}

const [action, id] = command.data;
const database = connect(readConfig(databaseConfigSchema).DATABASE_URL, pino());
const moderation = makeModerationUsecase({ database, clock: () => new Date() });
const { run, outcome } = {
  "block-user": { run: moderation.blockUser, outcome: "is blocked" },
  "unblock-user": { run: moderation.unblockUser, outcome: "is not blocked" },
  "hide-activity": { run: moderation.hideActivity, outcome: "is hidden" },
  "show-activity": { run: moderation.showActivity, outcome: "is shown" },
}[action];

const name = await run(id);
await database.$client.end();

if (name === undefined) {
  console.error(`${action} found nothing with the id ${id}.`);
  process.exit(1);
}
console.log(`${name} ${outcome}.`);
