import { startSeason } from "@lednacek/dev/testing/attendance";
import { bodyOf } from "@lednacek/dev/testing/client";
import { PIN } from "@lednacek/dev/testing/clubs";
import { registerPerson } from "@lednacek/dev/testing/people";
import { toAppLink } from "@lednacek/domain/invitationLink";
import { expect, type Page } from "@playwright/test";

import { test } from "./support/journey";
import { setLocation } from "./support/setLocation";

const CLUB = /Otužilci Braník/;

async function press(phone: Page, ...names: (string | RegExp)[]) {
  for (const name of names)
    await phone.getByRole("button", { name, exact: true }).click();
}

async function relaunchAndCheckIn(phone: Page) {
  await phone.reload();
  await press(phone, "Potvrdit účast", "Hotovo");
}

test("a club lives through a season and starts the next", async ({
  server,
  openPhone,
}) => {
  // Four Saturdays: 7, 14, 21 and 28 November.
  const { owner, member, activity, attend, goToWeek } = await startSeason(
    server,
    { seasonEnd: "2026-11-30" },
  );
  await attend([1], owner, member);

  const { code } = await bodyOf(
    owner.get(`/activities/${activity.id}/invitation`),
  );
  const vera = await openPhone({ as: owner });
  const karel = await openPhone({
    as: await registerPerson(server, { displayName: "Karel Nový" }),
    link: toAppLink({ activityId: activity.id, invitation: code }),
  });

  await test.step("Karel joins by invitation and comes on the 14th", async () => {
    await press(karel, "Připojit se");
    await expect(karel.getByRole("button", { name: "Žebříček" })).toBeVisible();
    await goToWeek(2, "08:10");
    await setLocation(karel, PIN);
    await relaunchAndCheckIn(karel);
  });

  await test.step("Věra records Jana, whose battery is flat", async () => {
    await vera.reload();
    await press(vera, CLUB, /Dnes 8:00/, "Zapsat účast: Jana Nováková");
    await expect(vera.getByText("Kdo je dnes tady · 2")).toBeVisible();
  });

  await test.step("high water cancels the 21st", async () => {
    await vera.reload();
    await press(vera, CLUB, /Sobota 21\./, "Správa termínu", "Zrušit termín");
    await vera.getByLabel("Důvod").fill("Vysoký průtok");
    await press(vera, "Zrušit termín");
    await expect(vera.getByText("Termín je zrušený")).toBeVisible();
  });

  await test.step("the 28th moves to 14:00, and only Karel comes", async () => {
    await goToWeek(3);
    await vera.reload();
    await press(vera, CLUB, "Upravit aktivitu", "Začátek");
    await vera.getByRole("dialog").getByLabel("Začátek").fill("14:00");
    await press(vera, "Hotovo", "Uložit");
    await expect(
      vera.getByRole("button", { name: /Sobota 28\..*14:00/ }),
    ).toBeVisible();
    await goToWeek(4, "14:10");
    await relaunchAndCheckIn(karel);
  });

  await test.step("Věra is prompted for the next season", async () => {
    await vera.reload();
    await press(vera, /Připravit novou sezonu/, "Založit sezonu");
    await expect(vera.getByText("Sezona je připravená.")).toBeVisible();
  });

  await test.step("a year on, the old ranking is still there", async () => {
    await server.setClock("2027-11-02T12:00:00+01:00");
    await vera.reload();
    await press(vera, CLUB, "Žebříček", "Sezona 2027", "Sezona 2026");
    await expect(vera.getByLabel(/^\d\. místo/)).toHaveText([
      /Karel Nový2\/2100\s%/,
      /Jana Nováková2\/367\s%/,
      /Věra Horáková \(vy\)1\/333\s%/,
    ]);
  });
});
