import { cancelSession } from "@lednacek/dev/testing/attendance";
import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { screen, waitFor } from "@testing-library/react-native";

import { fill, press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

async function openSessions(person, answers = {}) {
  const phone = await openApp(server, person, answers);
  await press(/Otužilci Braník/);
  await press("Všechny termíny");
  await screen.findByText("Leden 2027");
  return phone;
}

async function openToday(person) {
  const phone = await openSessions(person);
  await press(/Dnes 8:00/);
  return phone;
}

it("lists the past sessions first once the season is over", async () => {
  const { member } = await createClub(server);
  await server.setClock("2027-04-10T12:00:00+02:00");
  await openApp(server, member);

  await press(/Otužilci Braník/);
  await press("Všechny termíny");

  expect(await screen.findByText("Sobota 27. 3. v 8:00")).toBeOnTheScreen();
});

it("shows a member who is here today, with nothing to correct", async () => {
  const { owner, member, session } = await createClub(server);
  await checkIn(owner, session);

  await openToday(member);

  expect(await screen.findByText("Kdo je dnes tady · 1")).toBeOnTheScreen();
  expect(screen.getByText("Věra H.")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Odebrat účast|Správa termínu/)).toBeNull();
});

it("records a member's presence and says who did", async () => {
  const { owner } = await createClub(server);
  await openToday(owner);

  await press("Zapsat účast: Jana Nováková");

  expect(
    await screen.findByText("Zapsáno správcem: Věra Horáková"),
  ).toBeOnTheScreen();
});

it("asks before it removes a presence", async () => {
  const { owner, member, session } = await createClub(server);
  await checkIn(member, session);
  const phone = await openToday(owner);

  await press("Odebrat účast: Jana Nováková");

  expect(await screen.findByText("Bez účasti · 2")).toBeOnTheScreen();
  expect(phone.records.confirmations).toMatchObject([
    { title: "Odebrat účast?" },
  ]);
});

it("cancels a session with a reason", async () => {
  const { owner } = await createClub(server);
  await openToday(owner);

  await press("Správa termínu");
  await press("Zrušit termín");
  await fill("Důvod", "Vysoký průtok");
  await press("Zrušit termín");

  expect(await screen.findByText("Termín je zrušený")).toBeOnTheScreen();
  expect(screen.getByText("Vysoký průtok")).toBeOnTheScreen();
});

it("asks before a typed reason is thrown away", async () => {
  const { owner } = await createClub(server);
  const phone = await openToday(owner);
  await press("Správa termínu");
  await press("Zrušit termín");
  await fill("Důvod", "Vysoký průtok");

  await press("Zavřít");

  expect(phone.records.confirmations).toMatchObject([
    { title: "Zahodit změny?" },
  ]);
});

it("undoes a cancellation", async () => {
  const { owner, session } = await createClub(server);
  await cancelSession(owner, session);
  await openToday(owner);

  await press("Správa termínu");
  await press("Obnovit termín");

  expect(await screen.findByText("Potvrdit účast")).toBeOnTheScreen();
});

it("takes the water's temperature with a decimal comma", async () => {
  const { owner } = await createClub(server);
  await openToday(owner);

  await press(/Teplota vody/);
  await fill("Naměřeno", "3,5");
  await press("Uložit teplotu");

  expect(await screen.findByText("3,5 °C")).toBeOnTheScreen();
});

it("says nothing of water in an activity of another type", async () => {
  const { owner } = await createClub(server, {
    kind: "other",
    kindLabel: "Běh",
  });

  await openToday(owner);

  await screen.findByText("Bez účasti · 2");
  expect(screen.queryByText(/vod[ay]/i)).toBeNull();
});

describe("a one-off session", () => {
  async function fillInWednesday(owner) {
    await openSessions(owner, { dates: ["2027-01-13"], times: ["17:30"] });
    await press("Přidat termín");
    await press("Datum");
    await press("Začátek");
  }

  it("joins the list, at the usual place", async () => {
    await fillInWednesday((await createClub(server)).owner);

    await press("Uložit termín");

    expect(
      await screen.findByText("Mimořádný termín · Branická pláž"),
    ).toBeOnTheScreen();
  });

  it("shows its own pin", async () => {
    await fillInWednesday((await createClub(server)).owner);
    await press("Jiné místo");
    await fill("Název místa", "Žluté lázně");
    await fill("Souřadnice", "50.0458, 14.4139");

    await press("Uložit termín");
    await press(/Středa 13\. 1\. v 17:30/);

    expect(await screen.findByText("Žluté lázně")).toBeOnTheScreen();
    expect(screen.getByText(/50[.,]0458.*14[.,]4139/)).toBeOnTheScreen();
  });

  it("needs a new season once the last one is over", async () => {
    const { owner } = await createClub(server);
    await server.setClock("2027-04-10T12:00:00+02:00");
    await openApp(server, owner);
    await press(/Otužilci Braník/);

    await press("Přidat mimořádný termín");

    expect(
      await screen.findByText("Nejdřív je potřeba nová sezona"),
    ).toBeOnTheScreen();
  });

  it("can be deleted before it opens", async () => {
    await fillInWednesday((await createClub(server)).owner);
    await press("Uložit termín");
    await press(/Středa 13\. 1\. v 17:30/);

    await press("Správa termínu");
    await press("Smazat termín");

    await screen.findByText("Leden 2027");
    await waitFor(() =>
      expect(screen.queryAllByText("Středa 13. 1. v 17:30").length).toBe(0),
    );
  });
});
