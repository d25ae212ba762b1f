import { createClub } from "@lednacek/dev/testing/clubs";
import { expect, type Page } from "@playwright/test";

import { test } from "./support/journey";

function press(phone: Page, name: string | RegExp): Promise<void> {
  return phone.getByRole("button", { name, exact: true }).click();
}

test("a running group approves an applicant, who then reads its notice", async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createClub(server, {
    name: "Výběh Stromovka",
    kind: "other",
    kindLabel: "Běh",
    visibility: "approval",
  });

  const organizer = await openPhone({ as: owner });
  await press(organizer, /^Výběh Stromovka/);
  await press(organizer, /^Členové/);
  await press(organizer, "Schválit: Jana Nováková");
  await expect(
    organizer.getByRole("button", { name: /Jana Nováková Členem od/ }),
  ).toBeVisible();

  await organizer.reload();
  await press(organizer, /^Výběh Stromovka/);
  await press(organizer, "Oznámení");
  await press(organizer, "Napsat oznámení");
  await organizer
    .getByRole("textbox", { name: "Nadpis" })
    .fill("Čelovky s sebou");
  await organizer
    .getByRole("textbox", { name: "Text" })
    .fill("V parku nesvítí lampy.");
  await press(organizer, "Odeslat všem členům");
  await expect(
    organizer.getByRole("heading", { name: "Čelovky s sebou" }),
  ).toBeVisible();

  const runner = await openPhone({ as: member });
  await press(runner, /^Výběh Stromovka.*1\soznámení/);
  await press(runner, /^Oznámení/);
  await expect(runner.getByText("V parku nesvítí lampy.")).toBeVisible();
});
