import { createClub } from "@lednacek/dev/testing/clubs";
import {
  guardianDecides,
  registerChild,
} from "@lednacek/dev/testing/guardians";
import { registerPerson, TEST_PASSWORD } from "@lednacek/dev/testing/people";
import { act, screen, waitFor } from "@testing-library/react-native";

import { fill, press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";
import { unreliableApiFor } from "../../../test/unreliableApiFor";

const server = serverForScreens();
const api = unreliableApiFor(server);

async function openProfile(person, answers = {}) {
  const phone = await openApp(server, person, answers);
  await press("Profil");
  await screen.findByText("Datum narození");
  return phone;
}

it("shows a changed name", async () => {
  await openProfile(await registerPerson(server));

  await press("Změnit jméno");
  await fill("Jméno a příjmení", "Jana Malá");
  await press("Uložit");

  expect(await screen.findByText("Jana Malá")).toBeOnTheScreen();
});

it("saves two toggles switched off in quick succession", async () => {
  const person = await registerPerson(server);
  await openProfile(person);

  await press("Připomínky");
  await press("Oznámení");

  await waitFor(async () =>
    expect((await person.get("/me")).body).toMatchObject({
      notifyReminders: false,
      notifyNotices: false,
    }),
  );
  expect(screen.getAllByRole("switch", { checked: false })).toHaveLength(2);
});

it("disables the toggles offline", async () => {
  const phone = await openProfile(await registerPerson(server));

  await act(async () => phone.setOnline(false));

  expect(screen.getByRole("switch", { name: "Připomínky" })).toBeDisabled();
});

it("leads to the settings when the phone allows no notifications", async () => {
  const phone = await openProfile(await registerPerson(server), {
    pushPermission: "denied",
  });

  await press("Otevřít nastavení");

  expect(phone.records.settingsOpened).toBe(1);
});

it("shows a child that their guardian agrees", async () => {
  const child = await registerChild(server);
  await guardianDecides(server, "approved");

  await openProfile(child);

  expect(screen.getByText("Souhlasí")).toBeOnTheScreen();
});

it("opens the privacy page", async () => {
  const phone = await openProfile(await registerPerson(server));

  await press("Ochrana soukromí");

  expect(phone.records.openedUrls).toEqual([`${server.url}/privacy`]);
});

it("stays signed in when the server cannot be told to stop the pushes", async () => {
  const person = await registerPerson(server);
  api.refuse("POST /auth/logout", 503);
  const phone = await openApp(api, person);
  await press("Profil");

  await press("Odhlásit se");

  await screen.findByText(/^Server má potíže/);
  expect(phone.answers.storedToken).toBe(person.token);
});

it("shows the next user of the phone none of the last one's activities", async () => {
  const { member } = await createClub(server);
  const next = await registerPerson(server);
  await openProfile(member);

  await press("Odhlásit se");
  await fill("E-mail", next.email);
  await fill("Heslo", TEST_PASSWORD);
  await press("Přihlásit se");

  expect(
    await screen.findByText("Zatím nejste v žádné aktivitě"),
  ).toBeOnTheScreen();
});
