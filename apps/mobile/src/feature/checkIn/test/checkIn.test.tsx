import { fixAt } from "@lednacek/dev/device/positions";
import { cancelSession, startSeason } from "@lednacek/dev/testing/attendance";
import {
  checkIn,
  createClub,
  northOfPin,
  PIN,
} from "@lednacek/dev/testing/clubs";
import { act, screen } from "@testing-library/react-native";

import { press, returnFromBackground } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";
import { unreliableApiFor } from "../../../test/unreliableApiFor";

const server = serverForScreens();
const api = unreliableApiFor(server);

const checkInsSent = () =>
  api.calls.filter((call) => call.endsWith("/checkin"));

async function tapCheckIn(member, location = fixAt(PIN)) {
  const phone = await openApp(api, member, { location });
  await press("Potvrdit účast");
  return phone;
}

async function presencesAt(session, member) {
  const { members } = (await member.get(`/sessions/${session.id}`)).body;
  return members.map(({ presence }) => presence);
}

it("acceptance 5: confirms a member 80 m from the pin, and records no coordinates", async () => {
  const { member, session } = await createClub(server, { radiusM: 200 });

  await tapCheckIn(member, fixAt(northOfPin(80)));

  expect(await screen.findByText("Jsem tu!")).toBeOnTheScreen();
  expect(await presencesAt(session, member)).toEqual([
    {
      source: "checkIn",
      confirmedAt: "2027-01-09T08:10:00+01:00",
      recordedBy: null,
    },
  ]);
});

it("acceptance 6: tells a member 2 km away how far they are, and records nothing", async () => {
  const { member, session } = await createClub(server);

  await tapCheckIn(member, fixAt(northOfPin(2000)));

  expect(await screen.findByText("Jste příliš daleko")).toBeOnTheScreen();
  expect(screen.getByText(/vás dělí 2,0 km/)).toBeOnTheScreen();
  expect(await presencesAt(session, member)).toEqual([]);
});

it("names the session and counts the member's visits this season", async () => {
  const { member, attend, goToWeek } = await startSeason(server);
  await attend([1, 2], member);
  await goToWeek(4, "08:10");

  await tapCheckIn(member);

  expect(await screen.findByText("Vaše 3. účast v sezoně")).toBeOnTheScreen();
  expect(screen.getByText("Otužilci Braník · dnes 8:00")).toBeOnTheScreen();
});

it("leads from a cold-water check-in to its diary draft", async () => {
  const { owner, member, session } = await createClub(server);
  await owner.put(`/sessions/${session.id}/water`, { waterC: 3.5 });
  await tapCheckIn(member);

  await press("Doplnit zápis v deníku");

  expect(await screen.findByDisplayValue("3,5")).toBeOnTheScreen();
});

it("offers no diary after a check-in of another type", async () => {
  const { member } = await createClub(server, {
    kind: "other",
    kindLabel: "Běh",
  });

  await tapCheckIn(member);

  await screen.findByText("Vaše 1. účast v sezoně");
  expect(screen.queryByText("Doplnit zápis v deníku")).toBeNull();
});

it("says so when the member has already confirmed elsewhere", async () => {
  const { member, session } = await createClub(server);
  await openApp(api, member, { location: fixAt(PIN) });
  await screen.findByText("Potvrdit účast");
  await checkIn(member, session);

  await press("Potvrdit účast");

  expect(await screen.findByText("Účast už máte potvrzenou")).toBeOnTheScreen();
});

it("says so when the window has closed meanwhile", async () => {
  const { member } = await createClub(server);
  await openApp(api, member, { location: fixAt(PIN) });
  await screen.findByText("Potvrdit účast");
  await server.setClock("2027-01-09T10:00:01+01:00");

  await press("Potvrdit účast");

  expect(
    await screen.findByText("Teď žádný termín neprobíhá"),
  ).toBeOnTheScreen();
});

it("says why when the session has been cancelled meanwhile", async () => {
  const { owner, member, session } = await createClub(server);
  await openApp(api, member, { location: fixAt(PIN) });
  await screen.findByText("Potvrdit účast");
  await cancelSession(owner, session, "Vysoký průtok");

  await press("Potvrdit účast");

  expect(
    await screen.findByText("Tento termín je zrušený: Vysoký průtok"),
  ).toBeOnTheScreen();
});

it.each([
  ["denied", "Potřebujeme vaši polohu"],
  ["approximate", "Poloha je jen přibližná"],
  ["servicesOff", "Poloha je vypnutá"],
  ["timedOut", "Polohu se nepodařilo zjistit"],
])("explains a location that is %s, and sends nothing", async (kind, title) => {
  const { member } = await createClub(server);

  await tapCheckIn(member, { kind });

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(checkInsSent()).toEqual([]);
});

it("links to the settings when permission is denied", async () => {
  const { member } = await createClub(server);
  const phone = await tapCheckIn(member, { kind: "denied" });

  await press("Otevřít nastavení");

  expect(phone.records.settingsOpened).toBe(1);
});

it("carries on when the member comes back from the settings", async () => {
  const { member } = await createClub(server);
  const phone = await tapCheckIn(member, { kind: "denied" });
  await press("Otevřít nastavení");

  phone.answers.location = fixAt(PIN);
  await returnFromBackground();

  expect(await screen.findByText("Jsem tu!")).toBeOnTheScreen();
});

it("takes no fix unasked on a later return to the app", async () => {
  const { member } = await createClub(server);
  const phone = await tapCheckIn(member, { kind: "denied" });
  await press("Otevřít nastavení");
  await returnFromBackground();
  await screen.findByText("Potřebujeme vaši polohu");

  await returnFromBackground();

  expect(phone.records.fixesAsked).toBe(2);
});

it("takes a new fix on a retry", async () => {
  const { member } = await createClub(server);
  const phone = await tapCheckIn(member, fixAt(northOfPin(2000)));
  await screen.findByText("Jste příliš daleko");

  phone.answers.location = fixAt(PIN);
  await press("Zkusit znovu");

  expect(await screen.findByText("Jsem tu!")).toBeOnTheScreen();
});

it("sends nothing when the signal drops, until the member retries", async () => {
  const { member } = await createClub(server);
  let giveFix = (_fix) => {};
  const phone = await tapCheckIn(
    member,
    new Promise((resolve) => {
      giveFix = resolve;
    }),
  );
  act(() => phone.setOnline(false));
  giveFix(fixAt(PIN));
  await screen.findByText("Chybí připojení");

  act(() => phone.setOnline(true));
  await press("Zkusit znovu");

  await screen.findByText("Jsem tu!");
  expect(checkInsSent()).toHaveLength(1);
});

it("offers a retry after a failure of the server", async () => {
  const { member, session } = await createClub(server);
  api.refuse(`POST /sessions/${session.id}/checkin`, 502);
  await tapCheckIn(member);
  await screen.findByText("Účast se nepodařilo potvrdit");

  api.recover();
  await press("Zkusit znovu");

  expect(await screen.findByText("Jsem tu!")).toBeOnTheScreen();
});

it("leaves no button for a second tap to confirm an overlapping session", async () => {
  const { owner, member, activity } = await createClub(server);
  await owner.post(`/activities/${activity.id}/sessions`, {
    date: "2027-01-09",
    startTime: "08:30",
    durationMin: 30,
  });
  await tapCheckIn(member);

  await press("Hotovo");

  await screen.findByText("Účast máte potvrzenou");
  expect(screen.getByText("Dnes 8:30")).toBeOnTheScreen();
  expect(screen.queryByText("Potvrdit účast")).toBeNull();
});
