import { createClub } from "@lednacek/dev/testing/clubs";
import { sendNotice } from "@lednacek/dev/testing/members";
import { screen } from "@testing-library/react-native";

import { press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

async function openActivity() {
  const { owner, member, activity } = await createClub(server);
  await sendNotice(owner, activity);
  await openApp(server, member);
  await press(/^Otužilci Braník/);
}

it.each([
  [
    "an activity",
    ["Další možnosti", "Nahlásit aktivitu"],
    "Nahlášená aktivita",
  ],
  [
    "a notice",
    ["Oznámení", /^Možnosti oznámení/, "Nahlásit oznámení"],
    "Nahlášené oznámení",
  ],
  ["a member", ["Členové", /Věra H\./, "Nahlásit člena"], "Nahlášený člen"],
])("reports %s to the operator", async (_subject, way, mailSubject) => {
  await openActivity();
  for (const control of way) await press(control);

  await press("Reklama nebo podvod");
  await press("Odeslat hlášení");

  await screen.findByText("Děkujeme. Hlášení jsme předali provozovateli.");
  expect(await server.mails()).toMatchObject([{ subject: mailSubject }]);
});

it("asks for a reason", async () => {
  await openActivity();
  await press("Další možnosti");
  await press("Nahlásit aktivitu");

  await press("Odeslat hlášení");

  expect(await screen.findByText("Vyberte prosím důvod.")).toBeOnTheScreen();
});
