import { createClub } from "@lednacek/dev/testing/clubs";
import { registerPerson } from "@lednacek/dev/testing/people";
import { screen } from "@testing-library/react-native";

import { press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

async function openDeletion(person, answers = {}) {
  const phone = await openApp(server, person, answers);
  await press("Profil");
  await press("Smazat účet");
  return phone;
}

it("deletes the account and returns to sign-in", async () => {
  const person = await registerPerson(server);
  await openDeletion(person);

  await press("Smazat účet natrvalo");

  await screen.findByText("Přihlásit se");
  expect((await person.get("/me")).status).toBe(401);
});

it("keeps the account when the question is declined", async () => {
  const person = await registerPerson(server);
  const phone = await openDeletion(person, { confirm: false });

  await press("Smazat účet natrvalo");

  expect(phone.records.confirmations).toMatchObject([
    { title: "Opravdu smazat účet?" },
  ]);
  expect((await person.get("/me")).status).toBe(200);
});

it("offers the diary's export first", async () => {
  const { member } = await createClub(server);
  await openDeletion(member);

  await press("Exportovat deník");

  expect(await screen.findByRole("radio", { name: "XLS" })).toBeOnTheScreen();
});

it("warns an owner of the activity that would end", async () => {
  const { owner } = await createClub(server);
  const phone = await openDeletion(owner, { confirm: false });

  await press("Smazat účet natrvalo");

  expect(phone.records.confirmations[0].message).toContain(
    "Bez nového vlastníka skončí: Otužilci Braník.",
  );
});

it("lets an owner hand an activity over on the way out", async () => {
  const { owner, activity, member } = await createClub(server);
  await openDeletion(owner);

  await press("Předat aktivitu Otužilci Braník");
  await press(/Jana Nováková/);
  await screen.findByText("Jana Nováková je teď vlastníkem.");
  await press("Smazat účet natrvalo");

  await screen.findByText("Přihlásit se");
  expect((await member.get(`/activities/${activity.id}`)).body.archived).toBe(
    false,
  );
});
