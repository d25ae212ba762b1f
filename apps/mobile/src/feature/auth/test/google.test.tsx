import { makeTestDevice } from "@lednacek/dev/device/testDevice";
import { makeClient } from "@lednacek/dev/testing/client";
import { registerPerson } from "@lednacek/dev/testing/people";
import { screen } from "@testing-library/react-native";

import { fill, press } from "../../../test/gestures";
import { launchApp, openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

const googleIdToken = JSON.stringify({
  subject: "108",
  email: "anna@example.com",
  name: "Anna Nová",
});

async function continueWithGoogle(answer = googleIdToken) {
  await openApp(server, undefined, {
    googleIdToken: answer,
    dates: ["2014-06-01"],
  });
  await press("Pokračovat přes Google");
}

it("suggests the name that Google knows", async () => {
  await continueWithGoogle();

  expect(await screen.findByLabelText("Jméno a příjmení")).toHaveDisplayValue(
    "Anna Nová",
  );
});

it("sends a child who comes through Google to the same gate", async () => {
  await continueWithGoogle();

  await press("Datum narození");
  await fill("E-mail zákonného zástupce", "mama@example.com");
  await press("Vytvořit účet");

  expect(
    await screen.findByText("Čekáme na souhlas zástupce"),
  ).toBeOnTheScreen();
});

it("signs a returning Google user in with one tap", async () => {
  await makeClient(server).post("/auth/google", {
    idToken: googleIdToken,
    displayName: "Anna",
    birthDate: "1988-04-12",
  });

  await continueWithGoogle();

  expect(
    await screen.findByText("Zatím nejste v žádné aktivitě"),
  ).toBeOnTheScreen();
});

it("tells the holder of a password account to use the password", async () => {
  await registerPerson(server, { email: "anna@example.com" });

  await continueWithGoogle();

  expect(await screen.findByText(/Přihlaste se heslem/)).toBeOnTheScreen();
});

it("says so when the phone cannot get a token", async () => {
  await continueWithGoogle(new Error("exchange failed"));

  expect(await screen.findByText(/Něco se nepovedlo/)).toBeOnTheScreen();
});

it("shows no Google button on a phone without Google sign-in", async () => {
  const phone = makeTestDevice();
  phone.device.google = null;

  await launchApp(server, phone);

  expect(screen.queryByText("Pokračovat přes Google")).toBeNull();
});
