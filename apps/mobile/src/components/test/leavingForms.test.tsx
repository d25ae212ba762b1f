import { screen } from "@testing-library/react-native";

import { fill, goBack, press } from "../../test/gestures";
import { openApp } from "../../test/openApp";
import { serverForScreens } from "../../test/serverForScreens";

const server = serverForScreens();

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
