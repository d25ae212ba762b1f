import { registerPerson } from "@lednacek/dev/testing/people";
import { screen } from "@testing-library/react-native";

import { press, pullToRefresh } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

async function openAsBlocked() {
  const person = await registerPerson(server);
  await server.blockUser(person.id);
  await openApp(server, person);
  await screen.findByText("Účet je zablokovaný");
  return person;
}

it("closes the open app when the operator blocks its user", async () => {
  const person = await registerPerson(server);
  await openApp(server, person);
  await screen.findByText("Zatím nejste v žádné aktivitě");

  await server.blockUser(person.id);
  await pullToRefresh();

  expect(await screen.findByText("Účet je zablokovaný")).toBeOnTheScreen();
});

it("lets a blocked user sign out", async () => {
  await openAsBlocked();

  await press("Odhlásit se");

  expect(await screen.findByText("Přihlásit se")).toBeOnTheScreen();
});

it("lets a blocked user delete the account", async () => {
  const person = await openAsBlocked();

  await press("Smazat účet");
  await press("Smazat účet natrvalo");

  await screen.findByText("Přihlásit se");
  expect((await person.get("/me")).status).toBe(401);
});
