import { makeClient } from "@lednacek/dev/testing/client";
import { createClub } from "@lednacek/dev/testing/clubs";
import {
  GUARDIAN,
  guardianDecides,
  registerChild,
} from "@lednacek/dev/testing/guardians";
import { screen } from "@testing-library/react-native";

import {
  fill,
  press,
  pullToRefresh,
  returnFromBackground,
} from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

const WAITING = "Čekáme na souhlas zástupce";

it("acceptance 2: a twelve-year-old cannot join until the guardian approves", async () => {
  const { activity } = await createClub(server);
  const phone = await openApp(server, undefined, { dates: ["2014-06-01"] });
  await press("Zaregistrujte se");
  await fill("Jméno a příjmení", "Matěj Horák");
  await fill("E-mail", "matej@example.com");
  await fill("Heslo", "studena-voda");
  await press("Datum narození");
  await fill("E-mail zákonného zástupce", GUARDIAN);
  await press("Vytvořit účet");

  expect(await screen.findByText(WAITING)).toBeOnTheScreen();
  const child = makeClient(server, phone.answers.storedToken);
  expect((await child.post(`/activities/${activity.id}/join`)).body.code).toBe(
    "pendingGuardian",
  );

  await guardianDecides(server, "approved");
  await returnFromBackground();
  await press("Objevit aktivity");
  await press(/Otužilci Braník/);
  await press("Přidat se");

  expect(
    await screen.findByRole("button", { name: /Potvrdit účast/ }),
  ).toBeOnTheScreen();
});

it("sends the request again", async () => {
  await openApp(server, await registerChild(server));

  await press("Poslat žádost znovu");

  await screen.findByText("Žádost je na cestě.");
  expect(await server.mails()).toHaveLength(2);
});

it("lets the child correct the guardian's address", async () => {
  await openApp(
    server,
    await registerChild(server, { guardianContact: "preklep@example.com" }),
  );

  await press("Opravit e-mail zástupce");
  await fill("E-mail zákonného zástupce", " Maminka@example.com");
  await press("Uložit a poslat žádost");

  expect(await screen.findByText(GUARDIAN)).toBeOnTheScreen();
});

it("tells the child that the guardian declined", async () => {
  const child = await registerChild(server);
  await guardianDecides(server, "declined");

  await openApp(server, child);

  expect(await screen.findByText("Zástupce žádost zamítl")).toBeOnTheScreen();
});

it("closes the open app when the guardian withdraws", async () => {
  const child = await registerChild(server);
  await guardianDecides(server, "approved");
  await openApp(server, child);
  await screen.findByText("Zatím nejste v žádné aktivitě");

  await guardianDecides(server, "withdrawn");
  await pullToRefresh();

  expect(await screen.findByText("Zástupce odvolal souhlas")).toBeOnTheScreen();
  expect(screen.queryByText("Opravit e-mail zástupce")).toBeNull();
});

it("lets a waiting child delete the account", async () => {
  const child = await registerChild(server);
  await openApp(server, child);
  await screen.findByText(WAITING);

  await press("Profil");
  await press("Smazat účet");
  await press("Smazat účet natrvalo");

  await screen.findByText("Přihlásit se");
  expect((await child.get("/me")).status).toBe(401);
});
