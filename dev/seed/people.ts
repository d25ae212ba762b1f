import { bodyOf, type Client } from "../testing/client";
import { type Person, registerPerson } from "../testing/people";
import { LOGINS, SEED_PASSWORD } from "./logins";
import type { TimeMachine } from "./timeMachine";

/** Somebody who misses one session in every `missesEvery`. */
export type Regular = Person & { missesEvery: number };

export type Cast = Awaited<ReturnType<typeof registerCast>>;

const OTHERS: [displayName: string, mailbox: string, missesEvery: number][] = [
  ["Šárka Dvořáková", "sarka", 6],
  ["Tomáš Kučera", "tomas", 5],
  ["Eliška Procházková", "eliska", 4],
  ["Radek Veselý", "radek", 3],
  ["Petr Žák", "petr", 2],
  ["Anna-Marie Chalupová Šťastná", "anna", 9],
  ["Jiří Cibulka", "jiri", 4],
  ["Ludmila Králová", "ludmila", 11],
];

export async function registerCast(world: TimeMachine) {
  async function register(
    displayName: string,
    email: string,
    missesEvery: number,
  ): Promise<Regular> {
    const person = await registerPerson(world, {
      displayName,
      email,
      password: SEED_PASSWORD,
    });
    return { ...person, missesEvery };
  }

  const others: Regular[] = [];
  for (const [displayName, mailbox, missesEvery] of OTHERS) {
    others.push(
      await register(displayName, `${mailbox}@example.com`, missesEvery),
    );
  }
  return {
    others,
    member: await register("Jana Nováková", LOGINS.member.email, 7),
    owner: await register("Věra Horáková", LOGINS.owner.email, 99),
    administrator: await register("Milan Řezníček", "milan@example.com", 14),
    latecomer: await register("Ondřej Čapek", "ondrej@example.com", 99),
  };
}

export async function registerNewcomers(world: TimeMachine): Promise<void> {
  world.goTo(world.present);
  await registerPerson(world, {
    displayName: "Karel Beneš",
    email: LOGINS.newcomer.email,
    password: SEED_PASSWORD,
  });
  await registerPerson(world, {
    displayName: "Matěj Novák",
    email: LOGINS.child.email,
    password: SEED_PASSWORD,
    birthDate: world.day(-12 * 365 - 100),
    guardianContact: LOGINS.member.email,
  });
}

export async function join(
  activityId: string,
  people: Client[],
): Promise<void> {
  for (const person of people)
    await bodyOf(person.post(`/activities/${activityId}/join`));
}
