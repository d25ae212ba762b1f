import { registerPerson, TEST_PASSWORD } from "@lednacek/dev/testing/people";
import { screen } from "@testing-library/react-native";

import { fill, press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

async function signIn(email, password) {
  await fill("E-mail", email);
  await fill("Heslo", password);
  await press("Přihlásit se");
}

it("opens Home after signing in, however the address is typed", async () => {
  await registerPerson(server, { email: "jana@example.com" });
  await openApp(server);

  await signIn(" Jana@Example.com ", TEST_PASSWORD);

  expect(
    await screen.findByRole("heading", { name: "Aktivity" }),
  ).toBeOnTheScreen();
});

it("stays signed in at the next launch", async () => {
  const { email } = await registerPerson(server);
  const phone = await openApp(server);
  await signIn(email, TEST_PASSWORD);
  await screen.findByRole("heading", { name: "Aktivity" });
  await screen.unmountAsync();

  await openApp(server, { token: phone.answers.storedToken });

  expect(
    await screen.findByRole("heading", { name: "Aktivity" }),
  ).toBeOnTheScreen();
});

it("shows a wrong password as an error of the form", async () => {
  const { email } = await registerPerson(server);
  await openApp(server);

  await signIn(email, "tepla-voda");

  expect(
    await screen.findByText("E-mail nebo heslo nesouhlasí."),
  ).toBeOnTheScreen();
});

it("says what is wrong with a mistyped address", async () => {
  await openApp(server);

  await signIn("jana.example.com", TEST_PASSWORD);

  expect(
    await screen.findByText("Zadejte e-mail ve tvaru jmeno@example.cz."),
  ).toBeOnTheScreen();
});

it("shows the password on request", async () => {
  await openApp(server);

  await press("Zobrazit heslo");

  expect(screen.getByLabelText("Heslo")).toHaveProp("secureTextEntry", false);
});
