import { serverForTests } from "@lednacek/backend/test/serverForTests";
import { expect, it } from "vitest";

import { bodyOf, makeClient } from "../../testing/client";
import { checkIn, createActivity } from "../../testing/clubs";
import { registerPerson } from "../../testing/people";
import { LOGINS, SEED_PASSWORD } from "../logins";
import { BRANIK } from "../places";
import { seed } from "../seed";

const server = serverForTests();
const query = (text) => server.dependencies.database.execute(text);

async function seedAt(time: string) {
  await server.setClock(time);
  await seed(server.dependencies);
}

async function stopSeedAtFirstCheckIn() {
  await query("alter table attendances add constraint broken check (false)");
  await expect(seed(server.dependencies)).rejects.toThrow();
  await query("alter table attendances drop constraint broken");
}

async function signIn({ email }) {
  const { token } = await bodyOf(
    makeClient(server).post("/auth/login", { email, password: SEED_PASSWORD }),
  );
  return makeClient(server, token);
}

async function checkInFromHome(now: string) {
  const member = await signIn(LOGINS.member);
  const { activities } = await bodyOf(member.get("/home"));
  const club = activities.find(({ name }) => name === "Otužilci Braník");
  const open = club.sessions.find(
    (session) =>
      !session.cancelReason &&
      session.opensAt <= now &&
      now <= session.closesAt,
  );
  return checkIn(member, open, BRANIK);
}

it.each([
  "2027-01-10T09:15:00+01:00",
  "2027-03-28T03:01:00+02:00",
  "2027-07-21T23:58:00+02:00",
])(
  "lets the test member check in when development starts at %s",
  async (now) => {
    await seedAt(now);

    expect(await checkInFromHome(now)).toEqual({ outcome: "confirmed" });
  },
);

it("opens a session again after the seeded season has ended", async () => {
  await seedAt("2027-01-09T12:00:00+01:00");

  await seedAt("2027-10-01T12:00:00+02:00");

  expect(await checkInFromHome("2027-10-01T12:00:00+02:00")).toEqual({
    outcome: "confirmed",
  });
});

it("keeps what a developer added", async () => {
  await seedAt("2027-01-09T12:00:00+01:00");
  const newcomer = await signIn(LOGINS.newcomer);
  await createActivity(newcomer, { name: "Moje parta" });

  await seedAt("2027-01-10T12:00:00+01:00");

  expect((await newcomer.get("/home")).body.activities).toMatchObject([
    { name: "Moje parta" },
  ]);
});

it("begins again after a start that was stopped halfway", async () => {
  await stopSeedAtFirstCheckIn();

  await seed(server.dependencies);

  const { rows } = await query(
    "select archived, count(*)::int from activities group by archived",
  );
  expect(rows).toEqual([{ archived: false, count: 8 }]);
});

it("adds no second history when only the test logins have been deleted", async () => {
  await registerPerson(server, { email: "milan@example.com" });

  await seed(server.dependencies);

  const { rows } = await query("select email from users");
  expect(rows).toEqual([{ email: "milan@example.com" }]);
});
