import { startSeason } from "@lednacek/dev/testing/attendance";
import { PIN } from "@lednacek/dev/testing/clubs";
import { registerPerson } from "@lednacek/dev/testing/people";
import type { Point } from "@lednacek/domain/distance";
import { expect, type Page } from "@playwright/test";

import { button, fill, pick, press, text } from "./support/gestures";
import { invite } from "./support/invite";
import { test } from "./support/journey";
import { setLocation } from "./support/setLocation";

const CLUB = /^Otužilci Braník/;
const POND = { lat: 50.0966, lng: 14.3268 };

async function comeAndCheckIn(phone: Page, place: Point) {
  await setLocation(phone, place);
  await phone.goto(new URL(phone.url()).origin);
  await press(phone, "Potvrdit účast", "Hotovo");
}

/*
 * November   7th         14th       17th (added)  21st (cancelled)  28th (moved)  Score
 * Karel      not joined  came       came          -                 came          3/3 = 100 %
 * Jana       came        recorded   absent        -                 absent        2/4 =  50 %
 * Věra       came        absent     absent        -                 absent        1/4 =  25 %
 */
test("a club lives through a season and starts the next", async ({
  server,
  openPhone,
  page,
}) => {
  const { owner, member, attend } = await startSeason(server, {
    seasonEnd: "2026-11-30",
  });
  await attend([1], owner, member);
  const vera = await openPhone({ as: owner });
  await press(vera, CLUB);
  const karel = await openPhone({
    as: await registerPerson(server, { displayName: "Karel Nový" }),
    link: await invite(vera, page),
  });

  await test.step("Karel joins by invitation and comes on the 14th", async () => {
    await press(karel, "Přidat se");
    await expect(button(karel, "Žebříček")).toBeVisible();
    await server.setClock("2026-11-14T08:10:00+01:00");
    await comeAndCheckIn(karel, PIN);
  });

  await test.step("Věra records Jana, whose battery is flat", async () => {
    await vera.reload();
    await press(vera, CLUB, /^Dnes 8:00/, "Zapsat účast: Jana Nováková");
    await expect(text(vera, "Kdo je dnes tady · 2")).toBeVisible();
  });

  await test.step("her thermometer fills in Karel's diary", async () => {
    await press(vera, /^Teplota vody/);
    await fill(vera, "Naměřeno", "6,5");
    await press(vera, "Uložit teplotu");
    await expect(text(vera, "6,5 °C")).toBeVisible();
    await karel.getByRole("tab", { name: "Deník" }).click();
    await expect(text(karel, "6,5 °C")).toBeVisible();
  });

  await test.step("high water cancels the 21st", async () => {
    await vera.reload();
    await press(vera, CLUB, /^Sobota 21\./, "Správa termínu", "Zrušit termín");
    await fill(vera, "Důvod", "Vysoký průtok");
    await press(vera, "Zrušit termín");
    await expect(text(vera, "Termín je zrušený")).toBeVisible();
    await karel.reload();
    await expect(text(karel, "Vysoký průtok")).toBeVisible();
  });

  await test.step("Věra adds a swim at the pond on the 17th, and only Karel comes", async () => {
    await vera.reload();
    await press(vera, CLUB, "Přidat mimořádný termín");
    await pick(vera, "Datum", "2026-11-17");
    await vera.getByRole("radio", { name: "Jiné místo" }).click();
    await fill(vera, "Název místa", "Džbán");
    await fill(vera, "Souřadnice", `${POND.lat}, ${POND.lng}`);
    await press(vera, "Uložit termín");
    await expect(text(vera, "Mimořádný termín · Džbán")).toBeVisible();
    await server.setClock("2026-11-17T08:10:00+01:00");
    await comeAndCheckIn(karel, POND);
  });

  await test.step("the 28th moves to 14:00, and only Karel comes", async () => {
    await server.setClock("2026-11-22T12:00:00+01:00");
    await vera.reload();
    await press(vera, CLUB, "Upravit aktivitu");
    await pick(vera, "Začátek", "14:00");
    await press(vera, "Uložit");
    await expect(button(vera, /^Sobota 28\..*14:00/)).toBeVisible();
    await server.setClock("2026-11-28T14:10:00+01:00");
    await comeAndCheckIn(karel, PIN);
  });

  await test.step("Věra is prompted for the next season", async () => {
    await vera.reload();
    await press(vera, /Připravit novou sezonu/, "Založit sezonu");
    await expect(text(vera, "Sezona je připravená.")).toBeVisible();
  });

  const ranking = karel.getByLabel(/^\d\. místo/);

  await test.step("a year on, the same members start from nothing", async () => {
    await server.setClock("2027-11-06T14:10:00+01:00");
    await comeAndCheckIn(karel, PIN);
    await server.setClock("2027-11-06T18:00:00+01:00");
    await press(karel, CLUB, "Žebříček");
    await expect(ranking).toHaveText([/Karel N\..*1\/1/, /0\/1/, /0\/1/]);
  });

  await test.step("and the old ranking is still there", async () => {
    await press(karel, "Sezona 2027", /^Sezona 2026/);
    await expect(ranking).toHaveText([
      /Karel N\..*3\/3.*100\s%/,
      /Jana N\..*2\/4.*50\s%/,
      /Věra H\..*1\/4.*25\s%/,
    ]);
  });
});
