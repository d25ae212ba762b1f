import { createClub } from "@lednacek/dev/testing/clubs";
import { screen } from "@testing-library/react-native";

import { fill, goBack, press } from "../../test/gestures";
import { openApp } from "../../test/openApp";
import { serverForScreens } from "../../test/serverForScreens";
import { unreliableApiFor } from "../../test/unreliableApiFor";

const server = serverForScreens();
const api = unreliableApiFor(server);

async function openForm(answers = {}) {
  const phone = await openApp(server, undefined, answers);
  await press("Zaregistrujte se");
  return phone;
}

it("leaves an untouched form without a question", async () => {
  const phone = await openForm();

  await goBack();

  await screen.findByRole("button", { name: "Přihlásit se" });
  expect(phone.records.confirmations).toEqual([]);
});

it("asks before leaving an edited form", async () => {
  const phone = await openForm();
  await fill("E-mail", "jana@");

  await goBack();

  expect(phone.records.confirmations).toMatchObject([
    { title: "Zahodit změny?" },
  ]);
});

it("keeps what was typed when the user stays", async () => {
  await openForm({ confirm: false });
  await fill("E-mail", "jana@");

  await goBack();

  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("jana@");
});

it("leaves once the user discards the edits", async () => {
  await openForm({ confirm: true });
  await fill("E-mail", "jana@");

  await goBack();

  expect(
    await screen.findByRole("button", { name: "Přihlásit se" }),
  ).toBeOnTheScreen();
});

describe("going back while a save is under way", () => {
  async function renameActivity() {
    const { owner, activity } = await createClub(server);
    await openApp(api, owner);
    await press(/Otužilci Braník/);
    await press("Upravit aktivitu");
    await fill("Název", "Mroži");
    return activity;
  }

  function saveAndGoBack() {
    return api.stallDuring(async () => {
      await press("Uložit");
      await goBack();
    });
  }

  it("keeps what was typed if the save fails", async () => {
    const activity = await renameActivity();
    api.cutOff(`PUT /activities/${activity.id}`);

    await saveAndGoBack();

    await screen.findByText(/^Nedaří se spojit se serverem/);
    expect(screen.getByLabelText("Název")).toHaveDisplayValue("Mroži");
  });

  it("goes back only once if the save succeeds", async () => {
    await renameActivity();

    await saveAndGoBack();

    await screen.findByRole("heading", { name: "Mroži" });
    expect(screen.getByText("Nejbližší termíny")).toBeOnTheScreen();
  });
});

it("tells of a save that fails after its sheet was closed", async () => {
  const { owner, session } = await createClub(server);
  api.cutOff(`PUT /sessions/${session.id}/cancellation`);
  await openApp(api, owner);
  await press(/Otužilci Braník/);
  await press(/Lze potvrdit/);
  await press("Správa termínu");
  await press("Zrušit termín");
  await fill("Důvod", "Vysoký průtok");

  await api.stallDuring(async () => {
    await press("Zrušit termín");
    await press("Zavřít");
  });

  expect(
    await screen.findByText(/^Nedaří se spojit se serverem/),
  ).toBeOnTheScreen();
});
