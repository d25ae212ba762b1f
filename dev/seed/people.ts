import { bodyOf, type Client } from "../testing/client";
import { type Person, registerPerson } from "../testing/people";
import { LOGINS, SEED_PASSWORD } from "./logins";
import type { TimeMachine } from "./timeMachine";

/** Somebody who misses one session in every `missesEvery`. */
export type Regular = Person & { missesEvery: number };

export type Cast = Awaited<ReturnType<typeof registerCast>>;

type Character = [displayName: string, email: string, missesEvery: number];

const MEMBER: Character = ["Jana Nováková", LOGINS.member.email, 7];
const OWNER: Character = ["Věra Horáková", LOGINS.owner.email, 99];
const ADMINISTRATOR: Character = ["Milan Řezníček", "milan@example.com", 14];
const LATECOMER: Character = ["Ondřej Čapek", "ondrej@example.com", 99];
const OTHERS: Character[] = [
  ["Šárka Dvořáková", "sarka@example.com", 6],
  ["Tomáš Kučera", "tomas@example.com", 5],
  ["Eliška Procházková", "eliska@example.com", 4],
  ["Radek Veselý", "radek@example.com", 3],
  ["Petr Žák", "petr@example.com", 2],
  ["Anna-Marie Chalupová Šťastná", "anna@example.com", 9],
  ["Jiří Cibulka", "jiri@example.com", 4],
  ["Ludmila Králová", "ludmila@example.com", 11],
];

export const SEED_EMAILS = [
  LOGINS.child.email,
  LOGINS.newcomer.email,
  ...[...OTHERS, LATECOMER, ADMINISTRATOR, MEMBER, OWNER].map(
    ([, email]) => email,
  ),
];

export async function registerCast(world: TimeMachine) {
  async function register([
    displayName,
    email,
    missesEvery,
  ]: Character): Promise<Regular> {
    const person = await registerPerson(world, {
      displayName,
      email,
      password: SEED_PASSWORD,
    });
    return { ...person, missesEvery };
  }

  return {
    others: await Promise.all(OTHERS.map(register)),
    member: await register(MEMBER),
    owner: await register(OWNER),
    administrator: await register(ADMINISTRATOR),
    latecomer: await register(LATECOMER),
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
