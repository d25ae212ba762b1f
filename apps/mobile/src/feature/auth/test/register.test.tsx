import { registerPerson } from "@lednacek/dev/testing/people";
import { screen } from "@testing-library/react-native";

import { fill, press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

async function fillRegistration(...dates) {
  const phone = await openApp(server, undefined, { dates });
  await press("Zaregistrujte se");
  await fill("Jméno a příjmení", "Anna Nová");
  await fill("E-mail", "anna@example.com");
  await fill("Heslo", "studena-voda");
  await press("Datum narození");
  return phone;
}

it("opens Home for a new adult", async () => {
  await fillRegistration("1988-04-12");

  await press("Vytvořit účet");

  expect(
    await screen.findByText("Zatím nejste v žádné aktivitě"),
  ).toBeOnTheScreen();
});

it("turns away a child under 9", async () => {
  await fillRegistration("2020-06-01");

  await press("Vytvořit účet");

  expect(
    await screen.findByText(/Na Ledňáčka je ještě brzy/),
  ).toBeOnTheScreen();
});

it("forgets a half-typed guardian's address once the birth date is an adult's", async () => {
  await fillRegistration("2014-06-01", "1988-04-12");
  await fill("E-mail zákonného zástupce", "mam");

  await press("Datum narození");
  await press("Vytvořit účet");

  expect(
    await screen.findByText("Zatím nejste v žádné aktivitě"),
  ).toBeOnTheScreen();
});

it("keeps what was typed when the address is taken", async () => {
  await registerPerson(server, { email: "anna@example.com" });
  await fillRegistration("1988-04-12");

  await press("Vytvořit účet");

  await screen.findByText(/Účet s tímto e-mailem už existuje/);
  expect(screen.getByLabelText("Jméno a příjmení")).toHaveDisplayValue(
    "Anna Nová",
  );
});

it("opens the terms before an account is made", async () => {
  const phone = await fillRegistration();

  await press("Podmínky používání");

  expect(phone.records.openedUrls).toEqual([`${server.url}/terms`]);
});
