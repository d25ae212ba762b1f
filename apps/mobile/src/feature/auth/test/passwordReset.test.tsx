import { mailedCode } from "@lednacek/dev/testing/mails";
import { registerPerson } from "@lednacek/dev/testing/people";
import { screen } from "@testing-library/react-native";

import { fill, press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

const email = "jana@example.com";

async function askForCode() {
  await registerPerson(server, { email });
  await openApp(server);
  await fill("E-mail", email);
  await press("Zapomenuté heslo");
  await press("Poslat kód");
  await screen.findByText("Podívejte se do pošty");
  return mailedCode(server, email);
}

async function setPassword(code) {
  await fill("Kód z e-mailu", code);
  await fill("Nové heslo", "nove-heslo");
  await press("Uložit heslo a přihlásit se");
}

it("signs in with the mailed code and a new password", async () => {
  await setPassword(await askForCode());

  expect(
    await screen.findByText("Zatím nejste v žádné aktivitě"),
  ).toBeOnTheScreen();
});

it("refuses the old code beside its field once a new one is sent", async () => {
  const oldCode = await askForCode();
  await press("Poslat nový kód");
  await screen.findByText("Nový kód je na cestě.");

  await setPassword(oldCode);

  expect(await screen.findByText(/Kód nesouhlasí/)).toBeOnTheScreen();
});
