import type { Dependencies } from "@lednacek/backend/dependencies";
import { makeUserRepository } from "@lednacek/backend/feature/account/userRepository";
import { beginSignIn } from "@lednacek/backend/feature/auth/signInUsecase";

import { makeClient } from "../testing/client";
import { seedDiary } from "./diary";
import { LOGINS } from "./logins";
import { openSessionNow } from "./openSession";
import { seedOtherActivities } from "./otherActivities";
import { registerCast, registerNewcomers } from "./people";
import { seedOnce } from "./seedOnce";
import { seedSwimmingClub } from "./swimmingClub";
import { makeTimeMachine, type TimeMachine } from "./timeMachine";

async function seedHistory(world: TimeMachine): Promise<void> {
  world.goToDay(-286);
  const cast = await registerCast(world);
  await seedSwimmingClub(world, cast);
  await seedOtherActivities(world, cast);
  await seedDiary(world, cast.member);
  await registerNewcomers(world);
}

/** Adds the sample data once, and a session that is open now on every start. */
export async function seed(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  const world = makeTimeMachine(dependencies);
  await seedOnce(dependencies, () => seedHistory(world));

  const owner = await makeUserRepository(database).findByEmail(
    LOGINS.owner.email,
  );
  if (owner?.status !== "active") return;
  const { token } = await beginSignIn(database, owner, world.present);
  await openSessionNow(world, makeClient(world, token));
}
